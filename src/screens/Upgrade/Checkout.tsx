import { useMutation } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSignedInSession } from '../../account/hooks';
import { usePurchases } from '../../billing/BillingProvider';
import { getYearlySavingPercent } from '../../billing/plans';
import type { PurchaseOutcome } from '../../billing/PurchaseService';
import { usePlans } from '../../billing/queries';
import { Button, Notice, Spinner, Text } from '../../components/ui';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { PlanId } from '../../platform/billing';
import { space } from '../../theme';
import { ExpiredSessionNotice } from '../Account/ExpiredSessionNotice';
import { LapseNotice } from './LapseNotice';
import { PlanOption } from './PlanOption';

const OUTCOME_TONES = {
  pending: 'info',
  cancelled: 'info',
  nothingToRestore: 'info',
  claimed: 'warning',
  unverified: 'warning',
  refused: 'error',
  failed: 'error',
  storeUnavailable: 'error',
} as const satisfies Record<Exclude<PurchaseOutcome, 'granted'>, string>;

export function Checkout(): ReactElement {
  const { t } = useTranslation(['billing', 'common']);
  const { isExpired } = useSignedInSession();
  const isOnline = useIsOnline();
  const purchases = usePurchases();
  const { data: plans = [], isFetching, refetch } = usePlans();
  const [planId, setPlanId] = useState<PlanId>('yearly');
  const selectedPlan = plans.find(plan => plan.id === planId) ?? plans[0];

  const checkout = useMutation({
    mutationFn: (choice: PlanId | 'restore') =>
      choice === 'restore'
        ? purchases.restorePurchases({ isInteractive: true })
        : purchases.purchasePlan(choice),
    networkMode: 'always',
  });
  const outcome = checkout.data;
  const isRestoring = checkout.isPending && checkout.variables === 'restore';
  const isPurchasing = checkout.isPending && !isRestoring;

  if (!isOnline) {
    return <Notice tone="warning" icon={WifiOff} message={t('offline')} />;
  }
  if (isExpired) {
    return <ExpiredSessionNotice />;
  }
  if (!selectedPlan) {
    return isFetching ? (
      <Spinner message={t('loadingPlans')} />
    ) : (
      <Notice
        tone="error"
        message={t('outcomes.storeUnavailable')}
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
  return (
    <View style={styles.checkout}>
      <View role="radiogroup" style={styles.plans}>
        {plans.map(plan => (
          <PlanOption
            key={plan.id}
            plan={plan}
            savingPercent={
              plan.id === 'yearly' ? getYearlySavingPercent(plans) : 0
            }
            isSelected={plan === selectedPlan}
            onPress={() => setPlanId(plan.id)}
          />
        ))}
      </View>
      {outcome && outcome !== 'granted' ? (
        <Notice
          tone={OUTCOME_TONES[outcome]}
          message={t(`outcomes.${outcome}`)}
        />
      ) : (
        <LapseNotice />
      )}
      <Button
        label={t('subscribe')}
        isBusy={isPurchasing}
        isDisabled={isRestoring}
        onPress={() => checkout.mutate(selectedPlan.id)}
      />
      <Text variant="footnote" color="mutedText" align="center">
        {t(`terms.${selectedPlan.id}`, { price: selectedPlan.displayPrice })}
      </Text>
      <Button
        label={t('restore')}
        variant="plain"
        isBusy={isRestoring}
        isDisabled={isPurchasing}
        onPress={() => checkout.mutate('restore')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  checkout: { gap: space.md },
  plans: { gap: space.sm },
});
