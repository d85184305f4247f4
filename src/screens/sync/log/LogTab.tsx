import { FlashList } from '@shopify/flash-list';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { SearchField } from '../../../components/forms/SearchField';
import { Row } from '../../../components/layout/Flex';
import { ListCell } from '../../../components/lists/ListCell';
import { ListToolbar } from '../../../components/lists/ListToolbar';
import { StateView } from '../../../components/StateView';
import { useUserServices } from '../../../hooks/useServices';
import { listStyles } from '../listStyles';
import { LogRow } from './LogRow';
import { useShareLog } from './useShareLog';

const FILTERS = ['all', 'problems'] as const;

export function LogTab(): ReactElement {
  const { t } = useTranslation();
  const { entries } = useStore(useUserServices().log.store);
  const shareLog = useShareLog();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const [search, setSearch] = useState('');
  const matchingEntries = entries
    .filter(({ level }) => filter === 'all' || level !== 'info')
    .filter(({ message }) => message.toLowerCase().includes(search.toLowerCase()));

  const emptyState = (
    <StateView
      icon={ScrollText}
      title={search ? t('common.list.noResults', { search }) : t(`sync.log.empty.${filter}.title`)}
      advice={t(search ? 'common.list.noResultsAdvice' : `sync.log.empty.${filter}.advice`)}
    />
  );
  return (
    <View style={listStyles.column}>
      <ListToolbar>
        <SearchField placeholder={t('sync.log.search')} onSearch={setSearch} />
        <Row gap="none" justify="space-between" canWrap>
          <Row>
            {FILTERS.map((name) => (
              <Chip
                key={name}
                label={t(`sync.log.filter.${name}`)}
                isSelected={name === filter}
                onPress={() => setFilter(name)}
              />
            ))}
          </Row>
          <Button
            variant="text"
            icon={Share2}
            label={t('sync.log.share')}
            isDisabled={entries.length === 0}
            onPress={shareLog}
          />
        </Row>
      </ListToolbar>
      <FlashList
        key={`${filter}/${search}`}
        role="list"
        aria-label={t('sync.log.title')}
        data={matchingEntries}
        keyExtractor={({ id }) => String(id)}
        CellRendererComponent={ListCell}
        renderItem={({ item }) => <LogRow entry={item} />}
        // Holding the position would hide each new entry above the top edge.
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={emptyState}
        keyboardDismissMode="on-drag"
        contentContainerStyle={listStyles.content}
      />
    </View>
  );
}
