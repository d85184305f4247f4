import { zodResolver } from '@hookform/resolvers/zod';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { Button } from '../../components/Button';
import { FormTextField } from '../../components/forms/FormTextField';
import { NoticeCard } from '../../components/NoticeCard';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { ServerUrlError, type ServerInfo } from '../../services/auth/findServer';
import { AuthLayout } from './AuthLayout';

export function ServerSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const { auth, adapters, settings } = useServices();
  const { previousServerUrl } = settings.store.getState();
  const [testResult, setTestResult] = useState<{ address: string; server: ServerInfo } | null>(
    null,
  );
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { address: previousServerUrl ?? adapters.initialServerUrl ?? '' },
    resolver: zodResolver(z.object({ address: z.string().regex(/\S/, t('auth.server.required')) })),
  });
  const typedAddress = useWatch({ control, name: 'address' });
  const server = testResult?.address === typedAddress ? testResult.server : null;
  useAnnouncement(server && t('auth.server.found'));

  const testServer = handleSubmit(async ({ address }) => {
    try {
      setTestResult({ address, server: await auth.testServer(address) });
    } catch (error) {
      const reason = error instanceof ServerUrlError ? error.reason : 'unreachable';
      setError('address', { message: t(`auth.server.${reason}`) });
    }
  });
  const submitForm = (): Promise<void> => (server ? auth.selectServer(server) : testServer());

  return (
    <AuthLayout title={t('auth.server.title')} subtitle={t('auth.server.subtitle')}>
      <FormTextField
        control={control}
        name="address"
        label={t('auth.server.address')}
        placeholder={t('auth.server.placeholder')}
        hint={adapters.isHttpsRequired ? t('auth.server.httpsOnly') : undefined}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      {server && (
        <NoticeCard
          tone="success"
          icon={CircleCheck}
          title={t('auth.server.found')}
          message={t('auth.server.version', { version: server.serverVersion })}
        />
      )}
      <Button
        label={t(server ? 'auth.server.continue' : 'auth.server.test')}
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
    </AuthLayout>
  );
}
