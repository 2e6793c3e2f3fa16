export type StoreName = 'apple' | 'google';
export type PlanId = 'monthly' | 'yearly';

export interface Plan {
  id: PlanId;
  /** Formatted by the store, in the buyer's currency. */
  displayPrice: string;
  price: number;
}

export interface Receipt {
  store: StoreName;
  receipt: string;
}

/** A pending purchase waits for a parent's approval or a slow payment method. */
export type PurchaseResult =
  | { status: 'purchased'; receipt: Receipt }
  | { status: 'pending' | 'cancelled' };

/** The phone's app store. Each call rejects when the store fails. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  /** The store ties the purchase to `profileId`. */
  purchasePlan(plan: PlanId, profileId: string): Promise<PurchaseResult>;
  /** Returns the current subscriptions. Only an interactive call may ask for a store sign-in. */
  restorePurchases(options: { isInteractive: boolean }): Promise<Receipt[]>;
}
