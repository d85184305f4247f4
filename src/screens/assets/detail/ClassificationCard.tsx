import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import Shapes from 'lucide-react-native/icons/shapes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailRow } from '../../../components/DetailRow';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import type { Asset } from '../../../domain/assets/types';
import { useRecord } from '../../../hooks/useRecord';

export function ClassificationCard({ asset }: { asset: Asset }): ReactElement {
  const { t } = useTranslation();
  const classification = useRecord('classification', asset.classification).data;
  const definitions = classification?.attributes ?? [];
  const names = uniq([...definitions, ...asset.attributes].map(({ name }) => name));

  return (
    <ListCard title={t('assets.fields.classification')}>
      <ListRow
        icon={Shapes}
        title={
          classification?.description ?? asset.classification ?? t('assets.detail.unclassified')
        }
      />
      {names.map((name) => {
        const value = asset.attributes.find((attribute) => attribute.name === name)?.value;
        const unit = definitions.find((definition) => definition.name === name)?.unit;
        return (
          <DetailRow
            key={name}
            label={name}
            value={value ? compact([value, unit]).join(' ') : t('assets.notSet')}
            color={value ? 'text' : 'muted'}
          />
        );
      })}
    </ListCard>
  );
}
