import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, type Tone } from '../../constants/theme';
import { formatCoordinates } from '../../domain/map/coordinates';
import { hasCoordinates, type OptionalPoint } from '../../domain/position/distance';
import { useAdapters } from '../../hooks/useAdapters';
import { useConfirmedPosition } from '../../hooks/useConfirmedPosition';
import { useDirections } from '../../hooks/useDirections';
import { useOwnPosition } from '../../hooks/usePosition';
import type { Coordinates } from '../../platform/serviceAdapters';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Row } from '../layout/Flex';

const SPAN = { latDelta: 0.002, lonDelta: 0.002 };

interface PositionCardProps {
  /** Names the record on its pin and in the maps app. */
  label: string;
  position: OptionalPoint;
  tone?: Tone;
  /** Offers "Use my position", and receives the fix that the user confirmed. */
  onSetPosition?: (coordinates: Coordinates) => Promise<unknown>;
}

export function PositionCard({
  label,
  position,
  tone = 'accent',
  onSetPosition,
}: PositionCardProps): ReactElement {
  const { t } = useTranslation();
  const { MapView, isMapAvailable } = useAdapters();
  const ownPosition = useOwnPosition();
  const openDirections = useDirections();
  const confirmPosition = useConfirmedPosition();
  const point = hasCoordinates(position) ? { lat: position.lat, lon: position.lon } : null;
  const distance = ownPosition.describeDistance(position);

  async function applyOwnPosition(): Promise<void> {
    const coordinates = await confirmPosition(label);
    if (coordinates) await onSetPosition?.(coordinates);
  }

  return (
    <Card title={t('map.position.title')}>
      {point && isMapAvailable && (
        <View aria-hidden style={styles.map}>
          <MapView
            key={formatCoordinates(point)}
            initialRegion={{ ...point, ...SPAN }}
            pins={[{ ...point, id: label, tone, accessibilityLabel: label }]}
            ownPosition={ownPosition.position}
            isInteractive={false}
          />
        </View>
      )}
      <Row justify="space-between" canWrap>
        <AppText color="muted" selectable>
          {point ? formatCoordinates(point) : t('map.position.none')}
        </AppText>
        {distance ? <AppText variant="label">{distance}</AppText> : null}
      </Row>
      {point && (
        <Button
          variant="outline"
          icon={Navigation}
          label={t('map.directions')}
          onPress={() => openDirections(point, label)}
        />
      )}
      {onSetPosition && (
        <Button
          variant="outline"
          icon={LocateFixed}
          label={t('map.position.useMine')}
          onPress={applyOwnPosition}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 200, overflow: 'hidden', borderRadius: radius.tile, pointerEvents: 'none' },
});
