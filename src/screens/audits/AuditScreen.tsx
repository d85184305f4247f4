import { useFocusEffect } from '@react-navigation/native';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { HeaderProgress } from '../../components/HeaderProgress';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { HardwareScanner } from '../../components/scan/HardwareScanner';
import { ScanSheet } from '../../components/scan/ScanSheet';
import { buildAuditRows, setOutcome } from '../../domain/audits/auditDraft';
import { useAdapters } from '../../hooks/useAdapters';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useConfirm } from '../../hooks/useOverlays';
import type { ScreenProps } from '../../navigation/types';
import { AuditLoader, type AuditScope } from './AuditLoader';
import { AuditRowMenu } from './AuditRowMenu';
import { ExpectedAssets } from './ExpectedAssets';
import { describeScanResult, ScanResultNotice, type ScanResult } from './ScanResultNotice';
import { useAuditDraft } from './useAuditDraft';
import { useAuditScanner } from './useAuditScanner';

interface AuditProps {
  location: string;
  /** Replaces this audit, whose scans are kept, with that of another location. */
  onOpenLocation: (location: string) => void;
}

function LoadedAudit({
  location,
  assets,
  refreshAssets,
  onOpenLocation,
}: AuditScope & Pick<AuditProps, 'onOpenLocation'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { keepAwake } = useAdapters();
  const confirm = useConfirm();
  const camera = useDisclosure();
  const [menuRowId, setMenuRowId] = useState<string | null>(null);
  const { draft, updateDraft, discardDraft } = useAuditDraft(location);
  const rows = useMemo(() => buildAuditRows(assets, draft), [assets, draft]);
  const { handleCode, lastResult, chooser } = useAuditScanner(location, rows);
  useFocusEffect(useCallback(() => keepAwake.acquireLock(), [keepAwake]));

  const menuRow = rows.find(({ id }) => id === menuRowId);
  const doneCount = rows.filter(({ outcome }) => outcome !== 'missing').length;
  const progressText = t('audits.session.progress', { done: doneCount, total: rows.length });
  const isComplete = doneCount > 0 && doneCount === rows.length;
  const resultNotice = lastResult && (
    <ScanResultNotice result={lastResult} onPress={getResultAction(lastResult)} />
  );

  function getResultAction({ type, code }: ScanResult): (() => void) | undefined {
    if (type === 'otherLocation') return () => onOpenLocation(code);
    return rows.some(({ id }) => id === code) ? () => openMenu(code) : undefined;
  }

  function openMenu(assetnum: string): void {
    camera.close();
    setMenuRowId(assetnum);
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('audits.session.discardTitle'),
      message: t('audits.session.discardMessage'),
      confirmLabel: t('common.unsavedChanges.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await discardDraft();
  }

  return (
    <Screen
      title={location.description}
      layout="fill"
      headerActions={
        draft && (
          <IconButton
            variant="header"
            icon={Trash}
            label={t('audits.session.discard')}
            onPress={() => void confirmDiscard()}
          />
        )
      }
      headerContent={<HeaderProgress progress={doneCount / rows.length} label={progressText} />}
      actionBar={
        <>
          <Button
            variant={isComplete ? 'primary' : 'outline'}
            label={t('audits.session.finish')}
            isFlexible={isComplete}
            onPress={() => navigation.navigate('FinishAudit', { location: location.id })}
          />
          <Button
            variant={isComplete ? 'outline' : 'primary'}
            icon={ScanBarcode}
            label={t('audits.session.scan')}
            isFlexible={!isComplete}
            onPress={camera.open}
          />
        </>
      }
    >
      <ExpectedAssets
        rows={rows}
        header={!camera.isOpen && resultNotice}
        onOpen={openMenu}
        onScan={camera.open}
        onRefresh={refreshAssets}
      />
      <HardwareScanner onScan={handleCode} />
      <ScanSheet
        isContinuous
        isOpen={camera.isOpen}
        title={progressText}
        // On a small phone the notice is below the visible part of the sheet.
        hint={lastResult ? describeScanResult(lastResult, t) : t('audits.session.scanHint')}
        onScan={handleCode}
        onClose={camera.close}
      >
        {resultNotice}
      </ScanSheet>
      {chooser}
      {menuRow && (
        <AuditRowMenu
          row={menuRow}
          onSetOutcome={(outcome) =>
            void updateDraft((current) => setOutcome(current, [menuRow.id], outcome))
          }
          onClose={() => setMenuRowId(null)}
        />
      )}
    </Screen>
  );
}

export function Audit({ location, onOpenLocation }: AuditProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AuditLoader
      location={location}
      title={t('audits.audit')}
      renderScreen={(scope) => <LoadedAudit {...scope} onOpenLocation={onOpenLocation} />}
    />
  );
}

export function AuditScreen({ route, navigation }: ScreenProps<'Audit'>): ReactElement {
  return (
    <Audit
      key={route.params.location}
      {...route.params}
      onOpenLocation={(location) => navigation.setParams({ location })}
    />
  );
}
