import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/hooks';
import { Button, Notice } from '../../components/ui';

interface Props {
  /** Lets a sheet that shows this notice close, because the sign-in form is a sheet too. */
  onBeforeSignIn?(): void;
}

export function ExpiredSessionNotice({ onBeforeSignIn }: Props): ReactElement {
  const { t } = useTranslation('account');
  const account = useAccount();

  function openSignIn(): void {
    onBeforeSignIn?.();
    account.setPrompt({ type: 'signInAgain' });
  }

  return (
    <Notice
      tone="warning"
      message={t('expired.message')}
      action={
        <Button label={t('expired.title')} size="small" onPress={openSignIn} />
      }
    />
  );
}
