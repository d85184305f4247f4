import type { ReactElement } from 'react';

import { HardwareScanner } from '../../../components/scan/HardwareScanner';
import { useCodeLookup } from '../../../components/scan/useCodeLookup';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

/** Lets a hardware scan of an item start its issue to the work order `woId`. */
export function MaterialScanner({ woId }: { woId: string }): ReactElement {
  const navigation = useAppNavigation();
  const lookup = useCodeLookup(['item'], ({ id: itemnum }) =>
    navigation.navigate('IssueForm', { woId, itemnum }),
  );
  return (
    <>
      <HardwareScanner onScan={lookup.handleCode} />
      {lookup.sheet}
    </>
  );
}
