import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { useHaptics } from '../../hooks/useHaptics';
import { useOpenFormRegistration } from '../../hooks/useOpenFormRegistration';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { Button } from '../Button';
import { Column } from '../layout/Flex';
import { Screen } from '../layout/Screen';
import type { ScreenHeaderProps } from '../layout/ScreenHeader';
import { FormError } from './FormError';

interface FormScreenProps<Values extends FieldValues, Output> extends ScreenHeaderProps {
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel: string;
  /** Receives the validated values, and resolves to whether they were saved. */
  onSubmit: (values: Output) => Promise<boolean>;
  /** Leaves the screen after a save. Defaults to going back. */
  onSaved?: () => void;
  /** Why the last save failed. */
  errorMessage: string | null;
  children: ReactNode;
}

/** A screen that saves a form once, and asks before it closes with unsaved input. */
export function FormScreen<Values extends FieldValues, Output>({
  form,
  submitLabel,
  onSubmit,
  onSaved,
  errorMessage,
  children,
  ...headerProps
}: FormScreenProps<Values, Output>): ReactElement {
  const navigation = useNavigation();
  const playFeedback = useHaptics();
  const { isDirty } = useFormState({ control: form.control });
  const liftGuard = useUnsavedChangesGuard(isDirty);
  // The button can still be tapped during the closing transition.
  const isSaved = useRef(false);
  useOpenFormRegistration();

  async function saveValues(values: Output): Promise<void> {
    if (isSaved.current || !(await onSubmit(values))) return;
    isSaved.current = true;
    liftGuard();
    if (navigation.isFocused()) (onSaved ?? navigation.goBack)();
  }

  const actionBar = (
    <Column gap="sm" isFlexible>
      <FormError message={errorMessage} />
      <Button
        label={submitLabel}
        onPress={() => form.handleSubmit(saveValues, () => playFeedback('error'))()}
      />
    </Column>
  );
  return (
    <Screen {...headerProps} actionBar={actionBar}>
      {children}
    </Screen>
  );
}
