import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useProfile } from '../../account/hooks';
import type { SignInResponse } from '../../account/types';
import { ConfirmDialog, Notice } from '../../components/ui';
import { useStorage } from '../../storage/StorageProvider';

interface Props {
  /** The sign-in that a link for another account produced. */
  response: SignInResponse;
}

export function SwitchAccountDialog({ response }: Props): ReactElement {
  const { t } = useTranslation('account');
  const account = useAccount();
  const storage = useStorage();
  const { email } = useProfile();

  const accountSwitch = useMutation({
    async mutationFn() {
      await storage.flush();
      await account.completeSignIn(response, 'magicLink');
    },
    networkMode: 'always',
  });

  function declineSwitch(): void {
    if (!accountSwitch.isPending) {
      account.sessions.revokeTokens(response);
      account.setPrompt(null);
    }
  }

  return (
    <ConfirmDialog
      title={t('switchAccount.title')}
      message={t('switchAccount.message', {
        email,
        newEmail: response.profile.email,
      })}
      confirmLabel={t('switchAccount.confirm')}
      isBusy={accountSwitch.isPending}
      isVisible
      onConfirm={accountSwitch.mutate}
      onClose={declineSwitch}
    >
      {accountSwitch.isError && (
        <Notice tone="error" message={t('signOut.saveFailed')} />
      )}
    </ConfirmDialog>
  );
}
