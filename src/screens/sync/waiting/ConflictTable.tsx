import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { SyncRecord } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/layout/Flex';
import { radius, spacing } from '../../../constants/theme';
import { createRecordLookup, getRecordKey } from '../../../domain/records/recordKeys';
import { getFieldConflicts, getLastChange } from '../../../domain/transactions/conflicts';
import { useFormatter } from '../../../hooks/useFormatter';
import { useUserServices } from '../../../hooks/useServices';
import { createStyles } from '../../../hooks/useTheme';
import { getPresentation } from '../changePresentations';
import { useShortTimeFormatter } from './useShortTimeFormatter';

function Cell({
  content,
  isHeader,
}: {
  content?: string | ReactElement;
  isHeader?: boolean;
}): ReactElement {
  return (
    <Column align="flex-start" isFlexible>
      {typeof content === 'string' ? (
        <AppText variant={isHeader ? 'caption' : 'control'} color={isHeader ? 'muted' : 'text'}>
          {content}
        </AppText>
      ) : (
        content
      )}
    </Column>
  );
}

/** Both versions of every field of `currentRecord` that the queue would overwrite. */
export function ConflictTable({ currentRecord }: { currentRecord: SyncRecord }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const formatShortTime = useShortTimeFormatter();
  const { transactions, pendingRecords, serverCopies } = useStore(useUserServices().queueStore);
  const conflicts = getFieldConflicts(transactions, currentRecord);
  const localContext = {
    t,
    formatter,
    getRecord: createRecordLookup(pendingRecords, serverCopies),
    record: pendingRecords.get(getRecordKey(currentRecord))?.data,
  };
  const serverContext = {
    t,
    formatter,
    getRecord: createRecordLookup(serverCopies),
    record: currentRecord.data,
  };
  const { userName, at } = getLastChange(currentRecord);
  const name = userName ?? t('saving.anotherUser');

  return (
    <Column gap="sm" style={styles.table}>
      <Row align="flex-start">
        <Cell isHeader content={t('sync.conflict.yours')} />
        <Cell
          isHeader
          content={at ? t('sync.conflict.theirs', { name, time: formatShortTime(at) }) : name}
        />
      </Row>
      {conflicts.map(({ kind, field, localValue, serverValue }) => {
        const { describeField } = getPresentation(kind);
        const local = describeField?.(field, localValue, localContext);
        // A single badge, such as a status, needs no label.
        const hasLabel = conflicts.length > 1 || typeof local?.content === 'string';
        return (
          <Column key={field} gap="xs" style={hasLabel && styles.labelledField}>
            {hasLabel && (
              <AppText variant="badge" color="muted">
                {local?.label}
              </AppText>
            )}
            <Row align="flex-start">
              <Cell content={local?.content} />
              <Cell content={describeField?.(field, serverValue, serverContext).content} />
            </Row>
          </Column>
        );
      })}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  table: { padding: spacing.md, borderRadius: radius.tile, backgroundColor: colors.background },
  labelledField: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
}));
