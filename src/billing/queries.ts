import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi, useProfile } from '../account/hooks';
import { unwrap, type Schemas } from '../api/client';
import { useIsOnline } from '../hooks/useIsOnline';
import { usePlatform } from '../platform';
import type { Plan } from '../platform/billing';

export type Subscription = NonNullable<
  Schemas['SubscriptionResponse']['subscription']
>;

export function usePlans(): UseQueryResult<Plan[]> {
  const { billing } = usePlatform();
  return useQuery({
    queryKey: ['plans'],
    queryFn: () => billing.getPlans(),
    enabled: useIsOnline(),
    networkMode: 'always',
    retry: false,
  });
}

/** `null` when the profile has never had a store subscription. */
export function useSubscription(): UseQueryResult<Subscription | null> {
  const api = useApi();
  const { id, proUntil } = useProfile();
  return useQuery({
    queryKey: ['subscription', id, proUntil],
    queryFn: async () =>
      (await unwrap(api.http.GET('/billing/subscription'))).subscription,
    enabled: useIsOnline(),
    networkMode: 'always',
    retry: false,
  });
}
