import { difference } from 'es-toolkit/array/difference';
import { xor } from 'es-toolkit/array/xor';
import MapIcon from 'lucide-react-native/icons/map';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../components/Chip';
import { Screen } from '../../components/layout/Screen';
import { ListToolbar } from '../../components/lists/ListToolbar';
import { ReadFallback } from '../../components/ReadFallback';
import { StateView } from '../../components/StateView';
import type { MapLayer } from '../../domain/map/mapRecords';
import { fitRegion, mergeBounds, WORLD_BOUNDS } from '../../domain/map/viewport';
import { useAdapters } from '../../hooks/useAdapters';
import { useProfile } from '../../hooks/useProfile';
import { readMapCells } from '../../services/map/mapReads';
import { LAYERS } from './layers';
import { NearestList } from './NearestList';
import { SiteMap } from './SiteMap';
import { useMapRead } from './useMapRead';

const ALL_LAYERS = Object.keys(LAYERS) as MapLayer[];

export function MapScreen(): ReactElement {
  const { t } = useTranslation();
  const { isMapAvailable } = useAdapters();
  const { grants } = useProfile();
  const [hiddenLayers, setHiddenLayers] = useState<MapLayer[]>([]);
  const permittedLayers = ALL_LAYERS.filter((layer) => grants.includes(LAYERS[layer].grant));
  const siteCells = useMapRead(readMapCells, { layers: permittedLayers, bounds: WORLD_BOUNDS });

  if (!siteCells.data?.length) {
    return (
      <Screen title={t('map.title')}>
        {siteCells.data ? (
          <StateView icon={MapIcon} title={t('map.empty.title')} advice={t('map.empty.advice')} />
        ) : (
          <ReadFallback read={siteCells} />
        )}
      </Screen>
    );
  }

  const layers = difference(permittedLayers, hiddenLayers);
  const siteRegion = fitRegion(siteCells.data.map(({ bounds }) => bounds).reduce(mergeBounds));
  const toolbar = (
    <ListToolbar>
      <ChipRow>
        {permittedLayers.map((layer) => (
          <Chip
            key={layer}
            icon={LAYERS[layer].icon}
            label={t(`map.layers.${layer}`)}
            isSelected={layers.includes(layer)}
            onPress={() => setHiddenLayers(xor(hiddenLayers, [layer]))}
          />
        ))}
      </ChipRow>
    </ListToolbar>
  );
  if (!isMapAvailable)
    return <NearestList layers={layers} siteCenter={siteRegion} toolbar={toolbar} />;
  return (
    <Screen title={t('map.title')} layout="fill">
      {toolbar}
      <SiteMap layers={layers} siteRegion={siteRegion} />
    </Screen>
  );
}
