import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Chip, ChipRow } from '../../../components/Chip';
import { Screen } from '../../../components/layout/Screen';
import { ListToolbar } from '../../../components/lists/ListToolbar';
import { PagedList } from '../../../components/lists/PagedList';
import { ScanSearchField } from '../../../components/scan/ScanSearchField';
import { useCodeLookup } from '../../../components/scan/useCodeLookup';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useBalanceList } from '../../../hooks/useInventoryLists';
import { useRecord } from '../../../hooks/useRecord';
import type { ScreenProps } from '../../../navigation/types';
import { BinCountCard } from './BinCountCard';
import { CountProgress } from './CountProgress';
import { CountSheet } from './CountSheet';
import { useBinSelection } from './useBinSelection';
import { useCountSession } from './useCountSession';

export function PhysicalCount({ storeroom }: { storeroom: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const storeroomName = useRecord('storeroom', storeroom).data?.description;
  const { startedAt, shelfKey } = useCountSession(storeroom);
  const selection = useBinSelection(storeroom);
  const { balance, selectBin, selectNextBin, findScannedBin } = selection;
  const lookup = useCodeLookup(['bin', 'item'], async (match) =>
    selectBin((await findScannedBin(match)) ?? null),
  );
  const [search, setSearch] = useState('');
  const [isCountedHidden, setIsCountedHidden] = useState(false);
  const filter = useMemo(
    () => ({ storeroom, search, uncountedSince: isCountedHidden ? startedAt : undefined }),
    [storeroom, search, isCountedHidden, startedAt],
  );
  const list = useBalanceList(filter);
  const title = storeroomName
    ? t('counts.storeroomTitle', { storeroom: storeroomName })
    : t('counts.title');

  const actions = (
    <>
      <Button
        variant="outline"
        label={t('counts.review.summary')}
        onPress={() => navigation.navigate('CountSummary', { storeroom })}
      />
      <Button
        label={t(shelfKey ? 'counts.resume' : 'counts.start')}
        isFlexible
        onPress={selectNextBin}
      />
    </>
  );
  return (
    <Screen
      title={title}
      layout="fill"
      headerContent={<CountProgress storeroom={storeroom} />}
      actionBar={!list.error && actions}
    >
      <ListToolbar>
        <ScanSearchField
          placeholder={t('counts.search')}
          scanHint={t('inventory.list.scanHint')}
          onSearch={setSearch}
          onScan={lookup.handleCode}
        />
        <ChipRow>
          <Chip
            label={t('counts.allBins')}
            isSelected={!isCountedHidden}
            onPress={() => setIsCountedHidden(false)}
          />
          <Chip
            label={t('counts.toCount')}
            isSelected={isCountedHidden}
            onPress={() => setIsCountedHidden(true)}
          />
        </ChipRow>
      </ListToolbar>
      <PagedList
        accessibilityLabel={title}
        list={list}
        filter={filter}
        columnCount={1}
        renderRow={(row) => (
          <BinCountCard balance={row} startedAt={startedAt} onPress={() => selectBin(row)} />
        )}
        emptyState={{
          icon: CircleCheck,
          tone: 'success',
          title: t('counts.allCountedTitle'),
          advice: t('counts.allCountedAdvice'),
        }}
      />
      {balance && <CountSheet {...selection} balance={balance} />}
      {lookup.sheet}
    </Screen>
  );
}

export function PhysicalCountScreen({ route }: ScreenProps<'PhysicalCount'>): ReactElement {
  return <PhysicalCount key={route.params.storeroom} {...route.params} />;
}
