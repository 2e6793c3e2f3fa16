import type { Billing } from '../../src/platform/billing';
import type { KeyValueStore } from '../../src/platform/types';

export function createFakeBilling(_store: KeyValueStore): Billing {
  return {};
}
