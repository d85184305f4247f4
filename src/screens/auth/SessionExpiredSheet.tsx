import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormError } from '../../components/forms/FormError';
import { Sheet } from '../../components/overlays/Sheet';
import { useOfflineReadiness } from '../../hooks/useConnectionStatus';
import { useProfile } from '../../hooks/useProfile';
import { useServices, useUserServices } from '../../hooks/useServices';
import { ChoosePasswordSheet } from './ChoosePasswordSheet';
import { PasswordField } from './PasswordField';
import { useSignInForm } from './useSignInForm';

function SignInAgainSheet(): ReactElement {
  const { t } = useTranslation();
  const { auth } = useServices();
  const { sessionStore } = useUserServices();
  const { user } = useProfile();
  const { form, submitForm, isSubmitting, errorMessage } = useSignInForm(user.username);
  const canPostpone = useOfflineReadiness() === 'ready';
  const postponeSignIn = (): void => sessionStore.setState({ isSignInPostponed: true });

  const buttons = (
    <>
      <Button label={t('auth.signIn')} isLoading={isSubmitting} onPress={submitForm} />
      {canPostpone ? (
        <Button variant="text" label={t('common.notNow')} onPress={postponeSignIn} />
      ) : (
        <Button variant="text" label={t('auth.signOut')} onPress={() => auth.signOut()} />
      )}
    </>
  );
  return (
    <Sheet
      isOpen
      overline={user.displayName}
      title={t('auth.expired.title')}
      onClose={canPostpone ? postponeSignIn : undefined}
      footer={buttons}
    >
      <AppText color="muted">{t('auth.expired.message')}</AppText>
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        onSubmitEditing={submitForm}
      />
      <FormError message={errorMessage} />
    </Sheet>
  );
}

/** Asks for the password over the current screen, unless the user is working without the server. */
export function SessionExpiredSheet(): ReactElement | null {
  const { sessionStore, connectionStore } = useUserServices();
  const isSignInDue = useStore(
    sessionStore,
    (state) => state.isExpired && !state.isSignInPostponed,
  );
  const isServerInUse = useStore(
    connectionStore,
    (state) => state.isReachable || state.mode === 'online',
  );
  const temporarySignIn = useStore(useServices().auth.store, (state) => state.temporarySignIn);
  if (temporarySignIn) return <ChoosePasswordSheet signIn={temporarySignIn} />;
  return isSignInDue && isServerInUse ? <SignInAgainSheet /> : null;
}
