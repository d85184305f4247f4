import CloudOff from 'lucide-react-native/icons/cloud-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Card } from '../../components/Card';
import { FormScreen } from '../../components/forms/FormScreen';
import { Screen } from '../../components/layout/Screen';
import { NoticeCard } from '../../components/NoticeCard';
import { StateView } from '../../components/StateView';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToast } from '../../hooks/useOverlays';
import { useUserServices } from '../../hooks/useServices';
import { NewPasswordFields } from './NewPasswordFields';
import { PasswordField } from './PasswordField';
import { usePasswordForm } from './usePasswordForm';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { connection, connectionStore } = useUserServices();
  const isDisconnected = useStore(
    connectionStore,
    (state) => state.isWorkingOffline || (state.mode === 'offline' && !state.isReachable),
  );
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { form, savePassword, errorMessage } = usePasswordForm();

  function confirmChange(): void {
    showToast({ message: t('auth.changePassword.saved') });
    navigation.goBack();
  }

  function goOnline(): void {
    connection.dispatchEvent('workOfflineEnded');
    connection.probeNow();
  }

  if (isDisconnected) {
    return (
      <Screen title={t('auth.changePassword.title')}>
        <StateView
          icon={CloudOff}
          tone="warning"
          title={t('auth.changePassword.offlineTitle')}
          advice={t('auth.changePassword.offlineAdvice')}
          action={{
            label: t('auth.changePassword.goOnline'),
            onPress: goOnline,
          }}
        />
      </Screen>
    );
  }
  return (
    <FormScreen
      title={t('auth.changePassword.title')}
      form={form}
      submitLabel={t('auth.changePassword.save')}
      onSubmit={savePassword}
      onSaved={confirmChange}
      errorMessage={errorMessage}
    >
      <Card gap="lg">
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('auth.changePassword.current')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <NewPasswordFields form={form} />
      </Card>
      <NoticeCard
        tone="info"
        icon={Smartphone}
        title={t('auth.changePassword.noticeTitle')}
        message={t('auth.changePassword.noticeMessage')}
      />
    </FormScreen>
  );
}
