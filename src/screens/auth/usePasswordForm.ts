import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { ApiError } from '../../api/errors';
import type { Schemas } from '../../api/types';
import { useServices } from '../../hooks/useServices';
import { describeAuthError } from './describeAuthError';

export const MIN_PASSWORD_LENGTH = 10;

type PasswordValues = Schemas['PasswordChange'] & { repeatedPassword: string };

const FIELDS_BY_ERROR_CODE: Partial<Record<string, keyof PasswordValues>> = {
  incorrectPassword: 'currentPassword',
  passwordUnchanged: 'newPassword',
};

export interface PasswordForm {
  form: UseFormReturn<PasswordValues>;
  /** Sends validated values, and resolves to whether the password changed. */
  savePassword: (values: PasswordValues) => Promise<boolean>;
  submitForm: () => Promise<void>;
  isSubmitting: boolean;
  errorMessage: string | null;
}

/** With `temporaryPassword`, the form has no field for the current password. */
export function usePasswordForm(temporaryPassword = ''): PasswordForm {
  const { t } = useTranslation();
  const { auth } = useServices();
  const form = useForm({
    defaultValues: { currentPassword: temporaryPassword, newPassword: '', repeatedPassword: '' },
    resolver: zodResolver(
      z
        .object({
          currentPassword: z.string().min(1, t('auth.passwordRequired')),
          newPassword: z
            .string()
            .min(
              MIN_PASSWORD_LENGTH,
              t('auth.newPassword.tooShort', { minLength: MIN_PASSWORD_LENGTH }),
            ),
          repeatedPassword: z.string(),
        })
        .refine((values) => values.repeatedPassword === values.newPassword, {
          path: ['repeatedPassword'],
          message: t('auth.newPassword.mismatch'),
        }),
    ),
  });
  const { isSubmitting, errors } = form.formState;

  async function savePassword({ currentPassword, newPassword }: PasswordValues): Promise<boolean> {
    try {
      await auth.changePassword({ currentPassword, newPassword });
      return true;
    } catch (error) {
      const field = error instanceof ApiError ? FIELDS_BY_ERROR_CODE[error.code] : undefined;
      form.setError(field ?? 'root', { message: describeAuthError(error, t) });
      return false;
    }
  }

  async function submitForm(): Promise<void> {
    if (!isSubmitting) await form.handleSubmit(savePassword)();
  }

  return {
    form,
    savePassword,
    submitForm,
    isSubmitting,
    errorMessage: errors.root?.message ?? null,
  };
}
