import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { SubmitFormContext } from '../../../components/forms/useSubmitOnEnter';
import { Sheet } from '../../../components/overlays/Sheet';
import { SkipReasonField } from '../SkipReasonField';

interface SkipSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  confirmLabel: string;
  onSkip: (reason: string) => Promise<boolean>;
}

/** Asks for the reason of a skip. The typed reason outlasts closing the sheet. */
export function SkipSheet({ confirmLabel, onSkip, ...sheetProps }: SkipSheetProps): ReactElement {
  const { control, handleSubmit } = useForm({ defaultValues: { reason: '' } });
  const submitReason = handleSubmit(({ reason }) => onSkip(reason.trim()));
  return (
    <Sheet {...sheetProps} footer={<Button label={confirmLabel} onPress={submitReason} />}>
      <SubmitFormContext value={submitReason}>
        <SkipReasonField control={control} />
      </SubmitFormContext>
    </Sheet>
  );
}
