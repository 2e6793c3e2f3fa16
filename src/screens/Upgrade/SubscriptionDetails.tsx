import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDescribeError } from '../../account/errorMessages';
import { useProfile } from '../../account/hooks';
import { usePurchases } from '../../billing/BillingProvider';
import { MANAGEMENT_URLS } from '../../billing/plans';
import { useSubscription } from '../../billing/queries';
import { useShowToast } from '../../components/toast';
import { Button, Notice, Row, RowGroup, Spinner } from '../../components/ui';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDateFormatters } from '../../i18n/dates';
import { usePlatform } from '../../platform';

export function SubscriptionDetails(): ReactElement {
  const { t } = useTranslation(['billing', 'common']);
  const { links, appState } = usePlatform();
  const purchases = usePurchases();
  const { proUntil } = useProfile();
  const { formatDate } = useDateFormatters();
  const showToast = useShowToast();
  const describeError = useDescribeError();
  const isOnline = useIsOnline();
  const { data: subscription, error, isLoading, refetch } = useSubscription();
  const date = proUntil ? formatDate(proUntil) : '';

  // The writer may be back from cancelling in the store, which the server learns from a receipt.
  useEffect(
    () =>
      appState.subscribe(async state => {
        if (state === 'active') {
          await purchases.restorePurchases({ isInteractive: false });
          await refetch();
        }
      }),
    [appState, purchases, refetch],
  );

  function openStore(url: string): void {
    links
      .openUrl(url)
      .catch(() =>
        showToast({ tone: 'error', message: t('outcomes.storeUnavailable') }),
      );
  }

  if (!isOnline) {
    return (
      <Notice
        tone="warning"
        icon={WifiOff}
        message={t('subscription.offline')}
      />
    );
  }
  if (isLoading) {
    return <Spinner />;
  }
  if (error) {
    return (
      <Notice
        tone="error"
        message={describeError(error)}
        action={
          <Button
            label={t('common:tryAgain')}
            variant="secondary"
            size="small"
            onPress={refetch}
          />
        }
      />
    );
  }
  // Support can grant Pro without a store purchase.
  if (!subscription) {
    return (
      <RowGroup title={t('subscription.title')}>
        <Row icon={CalendarCheck} label={t('subscription.through', { date })} />
      </RowGroup>
    );
  }
  return (
    <>
      {subscription.status === 'past_due' && (
        <Notice tone="warning" message={t('subscription.pastDue')} />
      )}
      <RowGroup title={t('subscription.title')}>
        <Row
          icon={CalendarCheck}
          label={t(`subscription.plan.${subscription.plan}`)}
          description={t(`subscription.status.${subscription.status}`, {
            date,
          })}
        />
        <Row
          icon={ExternalLink}
          label={t(`subscription.manage.${subscription.store}`)}
          description={t('subscription.manageDetail')}
          onPress={() => openStore(MANAGEMENT_URLS[subscription.store])}
        />
      </RowGroup>
    </>
  );
}
