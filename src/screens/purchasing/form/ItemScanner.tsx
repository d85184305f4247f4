import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HardwareScanner } from '../../../components/scan/HardwareScanner';
import { useCodeLookup } from '../../../components/scan/useCodeLookup';
import type { ItemSummary } from '../../../domain/inventory/types';
import { useToast } from '../../../hooks/useOverlays';
import { useUserServices } from '../../../hooks/useServices';
import { getErrorCategory } from '../../../services/errors';
import { readInCurrentMode } from '../../../services/records/readInCurrentMode';

/** Passes the item of each hardware scan to `onScan`. */
export function ItemScanner({ onScan }: { onScan: (item: ItemSummary) => void }): ReactElement {
  const { t } = useTranslation();
  const services = useUserServices();
  const showToast = useToast();
  const { records } = services;

  const lookup = useCodeLookup(['item'], async ({ id }) => {
    try {
      const { data } = await readInCurrentMode(services, (origin) =>
        origin === 'server' ? records.fetchRecord('item', id) : records.loadRecord('item', id),
      );
      onScan(data);
    } catch (error) {
      showToast({
        tone: 'warning',
        message: t(`common.readError.${getErrorCategory(error)}.title`),
      });
    }
  });

  return (
    <>
      <HardwareScanner onScan={lookup.handleCode} />
      {lookup.sheet}
    </>
  );
}
