import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/hooks';
import { Button, Notice } from '../../components/ui';

export function ExpiredSessionNotice(): ReactElement {
  const { t } = useTranslation('account');
  const account = useAccount();

  return (
    <Notice
      tone="warning"
      message={t('expired.message')}
      action={
        <Button
          label={t('expired.title')}
          size="small"
          onPress={() => account.setPrompt({ type: 'signInAgain' })}
        />
      }
    />
  );
}
