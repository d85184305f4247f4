import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Tone } from '../constants/theme';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column } from './layout/Flex';

interface StateViewProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  /** What the user can do next. */
  advice?: string;
  action?: ComponentProps<typeof Button>;
}

/** An empty, error or finished state, centered in the available space. */
export function StateView({
  icon,
  tone = 'accent',
  title,
  advice,
  action,
}: StateViewProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = tone === 'accent' ? colors.illustration : colors[`${tone}Tint`];
  const isFullSize = !useIsShortWindow();
  const size = isFullSize ? 128 : 80;
  return (
    <Column
      gap="lg"
      align="center"
      justify="center"
      style={[styles.container, isFullSize && styles.fullSize]}
    >
      <View style={[styles.illustration, { width: size, height: size }]}>
        <View style={[styles.outerCircle, { backgroundColor }]} />
        <View style={[styles.innerCircle, { backgroundColor }]} />
        <Icon icon={icon} color={tone} size={isFullSize ? 44 : 30} />
      </View>
      <Column gap="sm" style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {advice ? (
          <AppText color="muted" align="center">
            {advice}
          </AppText>
        ) : null}
      </Column>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: spacing.lg },
  fullSize: { paddingTop: spacing.xl, paddingBottom: 64 },
  illustration: { alignItems: 'center', justifyContent: 'center' },
  outerCircle: { position: 'absolute', inset: 0, borderRadius: radius.pill, opacity: 0.45 },
  innerCircle: { position: 'absolute', width: '80%', height: '80%', borderRadius: radius.pill },
  text: { maxWidth: 340 },
  action: { minWidth: 160, marginTop: spacing.sm },
});
