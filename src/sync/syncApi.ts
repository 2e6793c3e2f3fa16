import { type ApiClient, unwrap } from '../api/client';
import { ApiError, getErrorCode } from '../api/errors';
import type { ConflictResponse, PushResult, SyncApi } from './types';

/** Codes, not statuses: a proxy's or a captive portal's 404 is no refusal. */
const REFUSAL_CODES = ['invalid_patch', 'invalid_request', 'script_not_found'];

export function isPaymentRequiredError(error: unknown): boolean {
  return getErrorCode(error) === 'pro_required';
}

function convertPushError(error: unknown): PushResult {
  if (error instanceof ApiError && error.code === 'sync_conflict') {
    return { status: 'conflict', response: error.body as ConflictResponse };
  }
  if (error instanceof ApiError && REFUSAL_CODES.includes(error.code)) {
    return { status: 'refused', error };
  }
  throw error;
}

export function createSyncApi({ http }: ApiClient): SyncApi {
  let controller = new AbortController();

  return {
    async push(body) {
      const { signal } = controller;
      try {
        const response = await unwrap(
          http.POST('/sync/push', { body, signal }),
        );
        return { status: 'accepted', response };
      } catch (error) {
        return convertPushError(error);
      }
    },

    pull({ version, epoch }) {
      const { signal } = controller;
      const params = { query: { since: version, epoch } };
      return unwrap(http.GET('/sync/pull', { params, signal }));
    },

    async fetchScript(scriptId, version) {
      const { signal } = controller;
      const params = { path: { script_id: scriptId }, query: { version } };
      try {
        return await unwrap(
          http.GET('/sync/scripts/{script_id}', { params, signal }),
        );
      } catch (error) {
        if (getErrorCode(error) === 'script_not_found') {
          return null;
        }
        throw error;
      }
    },

    abortRequests() {
      controller.abort();
      controller = new AbortController();
    },
  };
}
