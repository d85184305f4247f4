import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { useHapticFeedback } from '../../hooks/useHapticFeedback';
import { useOpenFormRegistration } from '../../hooks/useOpenFormRegistration';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { Button } from '../Button';
import { Column, Row } from '../layout/Flex';
import { Screen } from '../layout/Screen';
import type { ScreenHeaderProps } from '../layout/ScreenHeader';
import { FormError } from './FormError';
import { SubmitFormContext } from './useSubmitOnEnter';

interface FormScreenProps<Values extends FieldValues, Output> extends ScreenHeaderProps {
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel: string;
  isSubmitDisabled?: boolean;
  /** Receives the validated values, and resolves to whether they were saved. */
  onSubmit: (values: Output) => Promise<boolean>;
  /** Another way to save the same values, such as a draft. */
  secondarySubmit?: { label: string; onSubmit: (values: Output) => Promise<boolean> };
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
  isSubmitDisabled,
  onSubmit,
  secondarySubmit,
  onSaved,
  errorMessage,
  children,
  ...headerProps
}: FormScreenProps<Values, Output>): ReactElement {
  const navigation = useNavigation();
  const playFeedback = useHapticFeedback();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const disableGuard = useUnsavedChangesGuard(isDirty);
  // The button can still be tapped during the closing transition.
  const isSaved = useRef(false);
  const canSubmit = !isSubmitDisabled && !isSubmitting;
  useOpenFormRegistration();

  async function saveValues(values: Output, save: typeof onSubmit): Promise<void> {
    if (isSaved.current || !(await save(values))) return;
    isSaved.current = true;
    disableGuard();
    if (navigation.isFocused()) (onSaved ?? navigation.goBack)();
  }

  function submitForm(save: typeof onSubmit): Promise<void> {
    return form.handleSubmit(
      (values) => saveValues(values, save),
      () => playFeedback('error'),
    )();
  }

  const actionBar = (
    <Column gap="sm" isFlexible>
      <FormError message={errorMessage} />
      <Row>
        {secondarySubmit && (
          <Button
            variant="outline"
            label={secondarySubmit.label}
            onPress={() => submitForm(secondarySubmit.onSubmit)}
          />
        )}
        <Button
          isFlexible
          label={submitLabel}
          isDisabled={isSubmitDisabled}
          onPress={() => submitForm(onSubmit)}
        />
      </Row>
    </Column>
  );
  return (
    <Screen {...headerProps} actionBar={actionBar}>
      <SubmitFormContext value={canSubmit ? () => submitForm(onSubmit) : null}>
        {children}
      </SubmitFormContext>
    </Screen>
  );
}
