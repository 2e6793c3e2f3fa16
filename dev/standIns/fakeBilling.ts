import { v4 as createUuid } from 'uuid';
import type { Billing, Receipt } from '../../src/platform/billing';
import type { KeyValueStore } from '../../src/platform/types';

/** Holds `pending`, `cancelled`, `failed` or `unavailable`. Without it a purchase succeeds. */
export const BEHAVIOUR_KEY = 'fake-billing/behaviour';
export const RECEIPT_KEY = 'fake-billing/receipt';

/** A store that charges nothing. The development server accepts its receipts. */
export function createFakeBilling(store: KeyValueStore): Billing {
  async function readBehaviour(): Promise<string | null> {
    const behaviour = await store.getItem(BEHAVIOUR_KEY);
    if (behaviour === 'unavailable') {
      throw new Error('The fake store is unavailable.');
    }
    return behaviour;
  }

  function toReceipt(receipt: string): Receipt {
    return { store: 'google', receipt };
  }

  return {
    async getPlans() {
      await readBehaviour();
      return [
        { id: 'monthly', displayPrice: '$4.99', price: 4.99 },
        { id: 'yearly', displayPrice: '$39.99', price: 39.99 },
      ];
    },
    async purchasePlan(plan) {
      const behaviour = await readBehaviour();
      if (behaviour === 'failed') {
        throw new Error('The fake store declined the payment.');
      }
      if (behaviour === 'pending' || behaviour === 'cancelled') {
        return { status: behaviour };
      }
      const receipt = `dev:${plan}:${createUuid()}`;
      await store.setMany({ [RECEIPT_KEY]: receipt });
      return { status: 'purchased', receipt: toReceipt(receipt) };
    },
    async restorePurchases() {
      await readBehaviour();
      const receipt = await store.getItem(RECEIPT_KEY);
      return receipt ? [toReceipt(receipt)] : [];
    },
  };
}
