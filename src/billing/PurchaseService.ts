import type { Profile } from '../account/types';
import { unwrap, type ApiClient } from '../api/client';
import { getErrorCode } from '../api/errors';
import type { Billing, PlanId, Receipt } from '../platform/billing';

/** `unverified`: the store has a purchase, but the server could not be asked about it. */
export type PurchaseOutcome =
  | 'granted'
  | 'pending'
  | 'claimed'
  | 'unverified'
  | 'refused'
  | 'cancelled'
  | 'failed'
  | 'nothingToRestore'
  | 'storeUnavailable';

interface Options {
  billing: Billing;
  api: ApiClient;
  profileId: string;
  onProfile(profile: Profile): void;
}

const OUTCOMES_BY_ERROR_CODE: Record<string, PurchaseOutcome | undefined> = {
  receipt_claimed: 'claimed',
  receipt_expired: 'refused',
  receipt_invalid: 'refused',
  receipt_pending: 'pending',
};

/** The outcomes that show a live purchase, from the most to the least significant. */
const LIVE_OUTCOMES: PurchaseOutcome[] = [
  'granted',
  'unverified',
  'pending',
  'claimed',
];

/**
 * Takes receipts from the store to the server. No method rejects. Receipts are
 * not stored here, because the store returns every current one on request.
 */
export class PurchaseService {
  constructor(private readonly options: Options) {}

  async purchasePlan(plan: PlanId): Promise<PurchaseOutcome> {
    // Google Play would charge for a second plan beside the first.
    const existingOutcome = await this.restorePurchases({
      isInteractive: false,
    });
    if (existingOutcome !== 'nothingToRestore') {
      return existingOutcome;
    }
    const { billing, profileId } = this.options;
    try {
      const result = await billing.purchasePlan(plan, profileId);
      return result.status === 'purchased'
        ? await this.verifyReceipt(result.receipt)
        : result.status;
    } catch (error) {
      console.warn(`Purchasing the ${plan} plan failed.`, error);
      return 'failed';
    }
  }

  async restorePurchases(options: {
    isInteractive: boolean;
  }): Promise<PurchaseOutcome> {
    const outcomes: PurchaseOutcome[] = [];
    try {
      const receipts = await this.options.billing.restorePurchases(options);
      for (const receipt of receipts) {
        outcomes.push(await this.verifyReceipt(receipt));
      }
    } catch (error) {
      console.warn('Reading the purchases from the store failed.', error);
      return 'storeUnavailable';
    }
    return (
      LIVE_OUTCOMES.find(outcome => outcomes.includes(outcome)) ??
      'nothingToRestore'
    );
  }

  private async verifyReceipt(body: Receipt): Promise<PurchaseOutcome> {
    const { api, onProfile } = this.options;
    try {
      onProfile(await unwrap(api.http.POST('/billing/verify', { body })));
      return 'granted';
    } catch (error) {
      return OUTCOMES_BY_ERROR_CODE[getErrorCode(error) ?? ''] ?? 'unverified';
    }
  }
}
