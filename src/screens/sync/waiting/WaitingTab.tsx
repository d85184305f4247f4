import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useUserServices } from '../../../hooks/useServices';
import { ActionsSheet } from './ActionsSheet';
import { ChangeList } from './ChangeList';
import { getChangeState, type ChangeSheetName } from './changeState';
import { DiscardSheet } from './DiscardSheet';
import { EmptyQueue } from './EmptyQueue';
import { MoveSheet } from './MoveSheet';

/** The queue. List rows are recycled, so the open sheet is kept here. */
export function WaitingTab(): ReactElement {
  const { transactions, sendingCount } = useStore(useUserServices().queueStore);
  const [sheet, setSheet] = useState<{ name: ChangeSheetName; localId: string } | null>(null);
  const openSheet = (name: ChangeSheetName, localId: string): void => setSheet({ name, localId });
  const closeSheet = (): void => setSheet(null);

  function renderSheet(): ReactElement | null {
    const transaction = sheet && transactions.find(({ localId }) => localId === sheet.localId);
    if (!transaction) return null;
    switch (sheet.name) {
      case 'actions':
        return (
          <ActionsSheet
            transaction={transaction}
            state={getChangeState(transaction, sendingCount)}
            onOpenSheet={(name) => openSheet(name, sheet.localId)}
            onClose={closeSheet}
          />
        );
      case 'discard':
        return <DiscardSheet transaction={transaction} onClose={closeSheet} />;
      case 'move':
        return <MoveSheet localId={sheet.localId} onClose={closeSheet} />;
    }
  }

  if (transactions.length === 0) return <EmptyQueue />;
  return (
    <>
      <ChangeList transactions={transactions} onOpenSheet={openSheet} />
      {renderSheet()}
    </>
  );
}
