import { type ApiClient, type Schemas, unwrap } from '../api/client';
import { getErrorCode } from '../api/errors';
import type { RemoteBeat } from './entry';

export type BeatChange = Schemas['BeatPushRequest']['beats'][number];

export interface BeatsApi {
  /** Resolves the pushed cards as the server has merged them. */
  pushBeats(scriptId: string, beats: BeatChange[]): Promise<RemoteBeat[]>;
  /** Resolves an empty list when the server does not have the script. */
  fetchBeats(scriptId: string): Promise<RemoteBeat[]>;
}

export function createBeatsApi({ http }: ApiClient): BeatsApi {
  return {
    async pushBeats(scriptId, beats) {
      const body = { scriptId, beats };
      return (await unwrap(http.POST('/sync/beats', { body }))).beats;
    },

    async fetchBeats(scriptId) {
      const params = { path: { script_id: scriptId } };
      try {
        const request = http.GET('/sync/scripts/{script_id}/beats', { params });
        return (await unwrap(request)).beats;
      } catch (error) {
        if (getErrorCode(error) === 'script_not_found') {
          return [];
        }
        throw error;
      }
    },
  };
}
