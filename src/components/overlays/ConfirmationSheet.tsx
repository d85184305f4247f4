import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlayState } from '../../hooks/useOverlays';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Sheet } from './Sheet';

/** Shows the oldest unanswered request of `useConfirm`. */
export function ConfirmationSheet(): ReactElement | null {
  const { t } = useTranslation();
  const confirmation = useOverlayState((state) => state.confirmations[0]);
  if (!confirmation) return null;

  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t('common.cancel'),
    isDestructive,
    resolve,
  } = confirmation;
  const buttons = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => resolve(true)}
      />
      {cancelLabel !== null && (
        <Button label={cancelLabel} variant="outline" onPress={() => resolve(false)} />
      )}
    </>
  );
  return (
    <Sheet isOpen title={title} onClose={() => resolve(false)} footer={buttons}>
      {message ? <AppText color="muted">{message}</AppText> : null}
    </Sheet>
  );
}
