import {
  useEffect,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useAccount, useApi, useSignedInSession } from '../account/hooks';
import { createRequiredContext } from '../hooks/createRequiredContext';
import { useIsOnline } from '../hooks/useIsOnline';
import { usePlatform } from '../platform';
import { PurchaseService } from './PurchaseService';

const [PurchaseContext, usePurchases] =
  createRequiredContext<PurchaseService>('BillingProvider');

export { usePurchases };

export function BillingProvider({ children }: PropsWithChildren): ReactElement {
  const { billing, appState } = usePlatform();
  const { sessions } = useAccount();
  const { profile, isExpired } = useSignedInSession();
  const api = useApi();
  const isOnline = useIsOnline();
  const profileId = profile.id;
  const shouldLookForPurchase =
    profile.tier === 'free' && isOnline && !isExpired;

  const purchases = useMemo(
    () =>
      new PurchaseService({
        billing,
        api,
        profileId,
        onProfile: refreshedProfile => sessions.setProfile(refreshedProfile),
      }),
    [billing, api, profileId, sessions],
  );

  // Completes a purchase that was pending, interrupted, or not verified at the time.
  useEffect(() => {
    if (!shouldLookForPurchase) {
      return;
    }
    function restorePurchases(): void {
      void purchases.restorePurchases({ isInteractive: false });
    }
    restorePurchases();
    return appState.subscribe(
      state => state === 'active' && restorePurchases(),
    );
  }, [shouldLookForPurchase, purchases, appState]);

  return <PurchaseContext value={purchases}>{children}</PurchaseContext>;
}
