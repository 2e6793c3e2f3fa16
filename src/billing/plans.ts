import type { Plan, StoreName } from '../platform/billing';

export const MANAGEMENT_URLS: Record<StoreName, string> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

/** How much less a year costs than 12 months, rounded down; 0 when it does not. */
export function getYearlySavingPercent(plans: Plan[]): number {
  const monthly = plans.find(plan => plan.id === 'monthly');
  const yearly = plans.find(plan => plan.id === 'yearly');
  if (!monthly || !yearly || yearly.price >= monthly.price * 12) {
    return 0;
  }
  return Math.floor(100 - (100 * yearly.price) / (monthly.price * 12));
}
