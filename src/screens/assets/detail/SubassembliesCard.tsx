import Cog from 'lucide-react-native/icons/cog';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import type { Asset } from '../../../domain/assets/types';
import { usePagedList } from '../../../hooks/usePagedList';
import { createAssetListSource } from '../../../services/assets/sources';
import { InlineRows } from '../list/InlineRows';
import { useAssetSelection } from './useAssetSelection';

export function SubassembliesCard({ asset }: { asset: Asset }): ReactElement | null {
  const { t } = useTranslation();
  const filter = useMemo(() => ({ parentAssetnum: asset.id }), [asset.id]);
  const list = usePagedList(useMemo(() => createAssetListSource(filter), [filter]));
  const { onOpen } = useAssetSelection(asset.description, filter);
  if (!list.data?.length) return null;
  return (
    <ListCard title={t('assets.detail.subassemblies')}>
      <InlineRows
        list={list}
        renderRow={({ id, description }) => (
          <ListRow icon={Cog} title={description} subtitle={id} onPress={() => onOpen(id)} />
        )}
      />
    </ListCard>
  );
}
