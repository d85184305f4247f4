import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius } from '../../constants/theme';
import { useAdapters } from '../../hooks/useAdapters';
import { useIsSoftKeyboardOpen } from '../../hooks/useIsSoftKeyboardOpen';
import { useOverlayState } from '../../hooks/useOverlays';
import { createStyles } from '../../hooks/useTheme';
import { CameraProblem } from '../camera/CameraProblem';
import { TorchButton } from '../camera/TorchButton';
import { useCamera } from '../camera/useCamera';
import { Column } from '../layout/Flex';
import { LayerIdContext } from '../overlays/ModalPortal';
import { useHardwareScanner } from './HardwareScanner';
import { ManualCodeField } from './ManualCodeField';
import { ScanReticle, ScanStatus } from './ScanOverlay';
import { useScanHandler, type ScanListener } from './useScanHandler';

interface ScannerPanelProps {
  onScan: ScanListener;
  /** What to aim at, such as "Scan each asset's label". */
  hint?: string;
  /** Takes the height of the parent, as on the Scan tab. */
  isFlexible?: boolean;
}

/** The one scanner: camera, hardware scanner and manual entry. It scans for as long as it is mounted. */
export function ScannerPanel({ onScan, hint, isFlexible }: ScannerPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { ScannerView } = useAdapters();
  const camera = useCamera();
  const scanHandler = useScanHandler(onScan);
  const { submitCode, submitFrame, activeCode } = scanHandler;
  const layerId = useContext(LayerIdContext);
  // A scan stays active while a sheet or a dialog above the panel waits for the user.
  const isCovered = useOverlayState(
    ({ layers, confirmations }) =>
      confirmations.length > 0 || (layers.at(-1)?.id ?? null) !== layerId,
  );
  const isBusy = activeCode !== null && !isCovered;
  // A small phone has no room for the picture, the field and the keyboard.
  const isTyping = useIsSoftKeyboardOpen();
  useHardwareScanner(scanHandler);

  return (
    <Column style={isFlexible && styles.flexible}>
      <View style={[styles.viewport, isTyping && styles.hidden]}>
        <CameraProblem camera={camera} advice={t('scan.camera.scanAdvice')} />
        {camera.isActive && (
          <>
            <ScannerView
              isTorchOn={camera.isTorchOn}
              onScan={submitFrame}
              onError={camera.reportError}
            />
            <ScanReticle />
            <TorchButton camera={camera} />
          </>
        )}
        {(camera.isActive || isBusy) && (
          <ScanStatus
            text={isBusy ? t('scan.lookingUp', { code: activeCode }) : (hint ?? t('scan.aim'))}
            isBusy={isBusy}
          />
        )}
      </View>
      <ManualCodeField
        label={camera.problem ? t('scan.typeCodeOnly') : t('scan.typeCode')}
        onSubmit={submitCode}
      />
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewport: {
    flexGrow: 1,
    minHeight: 264,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.headerControl,
    backgroundColor: colors.header,
  },
  hidden: { display: 'none' },
  flexible: { flexGrow: 1 },
}));
