import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useDescribeError } from '../../account/errorMessages';
import { useAccount, useSignedInSession } from '../../account/hooks';
import { useShowToast } from '../../components/toast';

/** Reports an expired sign-in or a failed sign-in link without interrupting the writer. */
export function useAccountToasts(): void {
  const { t } = useTranslation('account');
  const account = useAccount();
  const { isExpired } = useSignedInSession();
  const magicLink = useStore(account.store, state => state.magicLink);
  const showToast = useShowToast();
  const describeError = useDescribeError();

  useEffect(() => {
    if (isExpired) {
      showToast({
        message: t('expired.toast'),
        action: {
          label: t('signIn.submit'),
          onPress: () => account.setPrompt({ type: 'signInAgain' }),
        },
      });
    }
  }, [isExpired, account, showToast, t]);

  useEffect(() => {
    if (magicLink.status === 'failed') {
      showToast({ tone: 'error', message: describeError(magicLink.error) });
      account.resetMagicLink();
    }
  }, [magicLink, account, showToast, describeError]);
}
