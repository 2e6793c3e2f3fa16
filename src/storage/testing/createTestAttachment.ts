import type { ScriptAttachment } from '../types';

/** An attachment that keeps one value for each script id in `values`. */
export function createTestAttachment(
  values: Record<string, unknown> = {},
): ScriptAttachment & { values: Record<string, unknown> } {
  return {
    name: 'cards',
    values,
    capture: async scriptId => values[scriptId],
    async restore(scriptId, value) {
      values[scriptId] = value;
    },
    async purge(scriptId) {
      delete values[scriptId];
    },
  };
}
