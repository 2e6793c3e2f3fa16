import { Platform } from 'react-native';
import StoreBilling from 'store-billing';
import type { Billing, PlanId } from '../billing';

const PLAN_IDS: PlanId[] = ['monthly', 'yearly'];

function getProductId(plan: PlanId): string {
  return `app.sceneway.pro.${plan}`;
}

export function createNativeBilling(): Billing {
  const store = Platform.OS === 'ios' ? 'apple' : 'google';

  return {
    async getPlans() {
      const products = await StoreBilling.getProducts(
        PLAN_IDS.map(getProductId),
      );
      return PLAN_IDS.flatMap(id =>
        products
          .filter(product => product.id === getProductId(id))
          .map(product => ({ ...product, id })),
      );
    },
    async purchasePlan(plan, profileId) {
      const { status, receipt } = await StoreBilling.purchaseProduct(
        getProductId(plan),
        profileId,
      );
      return status === 'purchased'
        ? { status, receipt: { store, receipt } }
        : { status };
    },
    async restorePurchases({ isInteractive }) {
      const receipts = await StoreBilling.getReceipts(isInteractive);
      return receipts.map(receipt => ({ store, receipt }));
    },
  };
}
