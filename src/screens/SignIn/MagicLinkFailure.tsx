import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useDescribeError } from '../../account/errorMessages';
import { useAccount } from '../../account/hooks';
import { isTemporary } from '../../api/errors';
import { Button, Notice } from '../../components/ui';

/** Says why the last sign-in link did not work. */
export function MagicLinkFailure(): ReactElement | null {
  const { t } = useTranslation();
  const account = useAccount();
  const describeError = useDescribeError();
  const magicLink = useStore(account.store, state => state.magicLink);

  if (magicLink.status !== 'failed') {
    return null;
  }
  return (
    <Notice
      tone="error"
      message={describeError(magicLink.error)}
      action={
        isTemporary(magicLink.error) && (
          <Button
            label={t('tryAgain')}
            variant="secondary"
            size="small"
            onPress={() => account.signInWithMagicToken(magicLink.token)}
          />
        )
      }
    />
  );
}
