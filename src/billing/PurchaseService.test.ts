import { RECEIPT_KEY, createFakeBilling } from '../../dev/standIns/fakeBilling';
import { createMemoryKeyValueStore } from '../../dev/standIns/memoryKeyValueStore';
import {
  API_URL,
  FakeServer,
  createErrorResponse,
  createSignInResponse,
} from '../account/testing/FakeServer';
import { createApiClient } from '../api/client';
import type { KeyValueStore } from '../platform/types';
import { PurchaseService } from './PurchaseService';

let server: FakeServer;
let store: KeyValueStore;
let purchases: PurchaseService;

beforeEach(() => {
  server = new FakeServer();
  store = createMemoryKeyValueStore();
  purchases = new PurchaseService({
    billing: createFakeBilling(store),
    api: createApiClient({
      baseUrl: API_URL,
      fetch: server.fetch,
      tokenStore: { getTokens: createSignInResponse, setTokens: jest.fn() },
    }),
    profileId: 'nila',
    onProfile: jest.fn(),
  });
});

test.each([
  [409, 'receipt_claimed', 'claimed'],
  [409, 'receipt_pending', 'pending'],
  [400, 'receipt_invalid', 'refused'],
  [503, 'store_unavailable', 'unverified'],
])('a %i %s ends a purchase as %s', async (status, code, expectedOutcome) => {
  server.handlers['/billing/verify'] = () => createErrorResponse(status, code);

  expect(await purchases.purchasePlan('yearly')).toBe(expectedOutcome);
});

test('does not charge again while a purchase is unverified', async () => {
  await purchases.purchasePlan('yearly');

  await purchases.purchasePlan('monthly');

  expect(await store.getItem(RECEIPT_KEY)).toMatch(/^dev:yearly:/);
});

test('an expired receipt does not prevent a new purchase', async () => {
  server.handlers['/billing/verify'] = () =>
    createErrorResponse(400, 'receipt_expired');
  await store.setMany({ [RECEIPT_KEY]: 'dev:yearly:expired' });

  await purchases.purchasePlan('monthly');

  expect(await store.getItem(RECEIPT_KEY)).toMatch(/^dev:monthly:/);
});
