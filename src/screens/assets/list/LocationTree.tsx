import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/layout/Flex';
import type { ListSelection } from '../../../components/layout/ListDetailLayout';
import { ListRow } from '../../../components/ListRow';
import { PagedList } from '../../../components/lists/PagedList';
import { Touchable } from '../../../components/Touchable';
import { radius, sizes, spacing } from '../../../constants/theme';
import type { LocationSummary } from '../../../domain/assets/types';
import { usePagedList } from '../../../hooks/usePagedList';
import { createStyles } from '../../../hooks/useTheme';
import { joinDetails } from '../../../i18n/createFormatter';
import { createLocationListSource } from '../../../services/assets/sources';
import { describeLocationContents } from './describeLocationContents';
import { InlineRows } from './InlineRows';
import { useHasChildren } from './useHasChildren';

/** Deeper levels are not indented further, so that their names keep room on a phone. */
const MAX_INDENTED_DEPTH = 4;

const ROOTS_SOURCE = createLocationListSource({ root: true });

interface NodeProps extends ListSelection {
  location: LocationSummary;
  depth: number;
}

function LocationNode(props: NodeProps): ReactElement {
  const { location, depth, selectedId, onOpen } = props;
  const { id, description, status } = location;
  const { t } = useTranslation();
  const styles = useStyles();
  const hasChildren = useHasChildren(location);
  const [isExpanded, setIsExpanded] = useState(depth === 0);

  return (
    <View>
      <Row gap="none" style={id === selectedId && styles.selected}>
        {hasChildren ? (
          <Touchable
            aria-label={t('assets.list.sublocationsOf', { location: description })}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.marker}
          >
            <View style={styles.toggle}>
              <Icon icon={isExpanded ? ChevronDown : ChevronRight} color="accent" />
            </View>
          </Touchable>
        ) : (
          <View style={styles.marker}>
            <Icon icon={MapPin} color="muted" />
          </View>
        )}
        <Column isFlexible>
          <ListRow
            title={description}
            subtitle={joinDetails(
              describeLocationContents(location, t),
              status !== 'OPERATING' && t(`assets.status.${status}`),
            )}
            trailing={false}
            onPress={() => onOpen(id)}
          />
        </Column>
      </Row>
      {hasChildren && isExpanded && (
        <View style={depth < MAX_INDENTED_DEPTH && styles.branch}>
          <LocationBranch {...props} />
        </View>
      )}
    </View>
  );
}

/** The sublocations of `location`, each of which loads its own when it is expanded. */
function LocationBranch({ location: { id }, depth, ...selection }: NodeProps): ReactElement {
  const list = usePagedList(useMemo(() => createLocationListSource({ parentLocation: id }), [id]));
  return (
    <InlineRows
      list={list}
      renderRow={(child) => <LocationNode location={child} depth={depth + 1} {...selection} />}
    />
  );
}

export function LocationTree(selection: ListSelection): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <PagedList
      accessibilityLabel={t('assets.locations')}
      list={usePagedList(ROOTS_SOURCE)}
      columnCount={1}
      renderRow={(root) => (
        <Card style={styles.card}>
          <LocationNode key={root.id} location={root} depth={0} {...selection} />
        </Card>
      )}
      emptyState={{
        icon: MapPin,
        title: t('assets.list.noLocations'),
        advice: t('assets.list.noLocationsAdvice'),
      }}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { padding: spacing.sm },
  selected: { borderRadius: radius.tile, backgroundColor: colors.accentTint },
  marker: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  toggle: { padding: spacing.xs, borderRadius: radius.pill, backgroundColor: colors.accentTint },
  branch: { marginLeft: spacing.xl, borderLeftWidth: 1, borderLeftColor: colors.border },
}));
