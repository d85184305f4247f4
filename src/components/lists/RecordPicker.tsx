import {
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { CodeMatch, MatchType } from '../../domain/scan/codeMatches';
import { usePagedList } from '../../hooks/usePagedList';
import type { ListSource } from '../../services/records/sourceTypes';
import { Card } from '../Card';
import { SearchField } from '../forms/SearchField';
import { ListRow } from '../ListRow';
import { Sheet } from '../overlays/Sheet';
import { ScanSearchField } from '../scan/ScanSearchField';
import { useCodeLookup } from '../scan/useCodeLookup';
import type { StateView } from '../StateView';
import { ListToolbar } from './ListToolbar';
import { PagedList } from './PagedList';

type ScanType = Exclude<MatchType, 'bin'>;

interface RecordPickerProps<Row> {
  isOpen: boolean;
  onClose: () => void;
  /** Called after `onClose`. */
  onSelect: (row: Row) => void;
  title: string;
  searchLabel: string;
  /** Must keep its identity between renders. */
  createSource: (search: string) => ListSource<Row>;
  describeRow: (row: Row) => Omit<ComponentProps<typeof ListRow>, 'onPress'>;
  emptyState: ComponentProps<typeof StateView>;
  /** Adds the scan button. A scanned record of this type is selected if it is in the list. */
  scanType?: ScanType;
  /** A `ChipRow` below the search field. */
  filterChips?: ReactNode;
}

function PickerList<Row extends { id: string }>(props: RecordPickerProps<Row>): ReactElement {
  const { createSource, searchLabel, scanType } = props;
  const [search, setSearch] = useState('');
  const [match, setMatch] = useState<CodeMatch<ScanType>>();
  const source = useMemo(() => createSource(search), [createSource, search]);
  const list = usePagedList(source);
  const lookup = useCodeLookup(scanType ? [scanType] : [], (scannedMatch) => {
    setMatch(scannedMatch);
    setSearch(scannedMatch.code);
  });

  function selectRow(row: Row): void {
    props.onClose();
    props.onSelect(row);
  }

  // A scan goes through the search, so that the source's filter also applies to it.
  const scannedRow =
    search === match?.code ? list.data?.find(({ id }) => id === match.id) : undefined;
  const selectScannedRow = useEffectEvent(() => {
    if (scannedRow) selectRow(scannedRow);
  });
  useEffect(() => selectScannedRow(), [scannedRow?.id]);

  return (
    <View style={styles.content}>
      <ListToolbar>
        {scanType ? (
          <ScanSearchField
            key={match?.code}
            initialText={match?.code}
            placeholder={searchLabel}
            onSearch={setSearch}
            onScan={lookup.handleCode}
          />
        ) : (
          <SearchField placeholder={searchLabel} onSearch={setSearch} />
        )}
        {props.filterChips}
      </ListToolbar>
      <PagedList
        accessibilityLabel={props.title}
        list={list}
        filter={source.query}
        columnCount={1}
        emptyState={props.emptyState}
        renderRow={(row) => (
          <Card onPress={() => selectRow(row)} style={styles.card}>
            <ListRow {...props.describeRow(row)} />
          </Card>
        )}
      />
      {lookup.sheet}
    </View>
  );
}

/** A searchable, paged sheet for choosing one record, in either mode. */
export function RecordPicker<Row extends { id: string }>(
  props: RecordPickerProps<Row>,
): ReactElement {
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={props.title} isFullHeight>
      <PickerList {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The sheet's header and the toolbar each have their own padding.
  content: { flex: 1, marginTop: -spacing.md },
  card: { paddingVertical: 0 },
});
