import { clamp } from 'es-toolkit/math/clamp';
import Users from 'lucide-react-native/icons/users';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Column } from '../../components/layout/Flex';
import { Grid } from '../../components/layout/Grid';
import { NoticeCard } from '../../components/NoticeCard';
import { ReadFallback } from '../../components/ReadFallback';
import { SectionLabel } from '../../components/SectionLabel';
import { spacing } from '../../constants/theme';
import type { Availability } from '../../domain/assignments/availability';
import type { ReadResult } from '../../hooks/useRead';
import { CrewCard } from './CrewCard';
import type { DragController } from './drag/DragController';

/** Widths at the default text size. */
const MIN_COLUMN_WIDTH = 125;
const PREFERRED_WIDE_COLUMN_WIDTH = 290;
const MIN_AVATAR_COLUMN_WIDTH = 185;

interface CrewPanelProps {
  read: ReadResult<Availability[]>;
  controller: DragController;
  /** The panel stands beside the unassigned work, not above it. */
  isWide: boolean;
}

/** The crew stays in view however far the work list scrolls, and scrolls by itself under a drag. */
export function CrewPanel({ read, controller, isWide }: CrewPanelProps): ReactElement {
  const { t } = useTranslation();
  const viewport = useRef<View>(null);
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth);
  const scaledWidth = width / fontScale;
  const columnCount = isWide
    ? Math.max(1, Math.round(scaledWidth / PREFERRED_WIDE_COLUMN_WIDTH))
    : clamp(Math.floor(scaledWidth / MIN_COLUMN_WIDTH), 1, 2);
  const compactSize = scaledWidth / columnCount < MIN_AVATAR_COLUMN_WIDTH ? 'narrow' : 'regular';
  const crew = read.data;

  useEffect(() => {
    if (!viewport.current || !content.current) return;
    controller.setDropArea({
      viewport: viewport.current,
      content: content.current,
      scrollTo: (y) => scrollView.current?.scrollTo({ y, animated: false }),
    });
    return () => controller.setDropArea(null);
  }, [controller]);

  return (
    <Column
      gap="sm"
      style={isWide ? styles.widePanel : styles.panel}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View style={styles.inset}>
        <SectionLabel
          title={
            crew ? t('assignments.crewWithCount', { count: crew.length }) : t('assignments.crew')
          }
        />
      </View>
      <View ref={viewport} style={styles.viewport}>
        <ScrollView
          ref={scrollView}
          role="list"
          aria-label={t('assignments.crew')}
          persistentScrollbar
        >
          <View ref={content} style={[styles.inset, isWide && styles.wideContent]}>
            {!crew && <ReadFallback read={read} />}
            {crew?.length === 0 && (
              <NoticeCard
                tone="info"
                icon={Users}
                title={t('assignments.noCrew.title')}
                message={t('assignments.noCrew.advice')}
              />
            )}
            <Grid columnCount={columnCount} gap={isWide ? 'md' : 'sm'}>
              {crew?.map((availability) => (
                <CrewCard
                  key={availability.member.id}
                  availability={availability}
                  controller={controller}
                  size={isWide ? 'wide' : compactSize}
                />
              ))}
            </Grid>
          </View>
        </ScrollView>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: '51%' },
  widePanel: { flex: 1, gap: 10, paddingTop: spacing.xs },
  inset: { paddingHorizontal: spacing.lg },
  viewport: { flexShrink: 1 },
  wideContent: { paddingBottom: spacing.xxl },
});
