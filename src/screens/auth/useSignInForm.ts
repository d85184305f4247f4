import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import type { Schemas } from '../../api/types';
import { useServices } from '../../hooks/useServices';
import { describeAuthError } from './describeAuthError';

interface SignInForm {
  form: UseFormReturn<Schemas['Credentials']>;
  submitForm: () => Promise<void>;
  isSubmitting: boolean;
  errorMessage: string | undefined;
}

export function useSignInForm(initialUsername = ''): SignInForm {
  const { t } = useTranslation();
  const { auth } = useServices();
  const form = useForm({
    defaultValues: { username: initialUsername, password: '' },
    resolver: zodResolver(
      z.object({
        username: z.string().trim().min(1, t('auth.usernameRequired')),
        password: z.string().min(1, t('auth.passwordRequired')),
      }),
    ),
  });
  const { isSubmitting, errors } = form.formState;

  async function signIn({ username, password }: Schemas['Credentials']): Promise<void> {
    try {
      await auth.signIn(username, password);
    } catch (error) {
      form.setError('root', { message: describeAuthError(error, t) });
    }
  }

  async function submitForm(): Promise<void> {
    if (!isSubmitting) await form.handleSubmit(signIn)();
  }

  return { form, submitForm, isSubmitting, errorMessage: errors.root?.message };
}
