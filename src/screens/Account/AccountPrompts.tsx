import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useAccount, useProfile } from '../../account/hooks';
import { Button, ConfirmDialog, Sheet, Text } from '../../components/ui';
import { space } from '../../theme';
import { PasswordForm } from './PasswordForm';
import { SignInAgainForm } from './SignInAgainForm';
import { SwitchAccountDialog } from './SwitchAccountDialog';
import { useAccountToasts } from './useAccountToasts';
import { useSignOut } from './useSignOut';

/** The account's dialogs and sheets, which can appear over any screen. */
export function AccountPrompts(): ReactElement {
  const { t } = useTranslation('account');
  const account = useAccount();
  const profile = useProfile();
  const prompt = useStore(account.store, state => state.prompt);
  const signOut = useSignOut();
  const closePrompt = (): void => account.setPrompt(null);
  useAccountToasts();

  return (
    <>
      <Sheet
        title={t('created.title')}
        isVisible={prompt?.type === 'accountCreated'}
        onClose={closePrompt}
      >
        <Text color="mutedText">{t('created.message')}</Text>
        <Text variant="title" style={styles.email}>
          {profile.email}
        </Text>
        <Button label={t('created.confirm')} onPress={closePrompt} />
        <Button
          label={t('created.signOut')}
          variant="secondary"
          onPress={signOut.mutate}
        />
      </Sheet>
      <ConfirmDialog
        title={t('passwordCleared.title')}
        message={t('passwordCleared.message')}
        confirmLabel={t('passwordCleared.confirm')}
        cancelLabel={t('passwordCleared.cancel')}
        isVisible={prompt?.type === 'passwordCleared'}
        onConfirm={() => account.setPrompt({ type: 'password' })}
        onClose={closePrompt}
      />
      <Sheet
        title={t(profile.hasPassword ? 'password.change' : 'password.set')}
        isVisible={prompt?.type === 'password'}
        onClose={closePrompt}
      >
        <PasswordForm />
      </Sheet>
      <Sheet
        title={t('expired.title')}
        isVisible={prompt?.type === 'signInAgain'}
        onClose={closePrompt}
      >
        <SignInAgainForm />
      </Sheet>
      {prompt?.type === 'switchAccount' && (
        <SwitchAccountDialog response={prompt.response} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  email: { marginBottom: space.md },
});
