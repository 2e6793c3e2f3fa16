/** The layout of a profile's records. A change needs a new `SCHEMA_VERSION`. */

export const METADATA_PREFIX = 'metadata/';
export const SCRIPTS_PREFIX = 'script/';
export const PROFILE_RECORDS_PREFIX = 'record/';
export const OPEN_SCRIPT_KEY = 'openScriptId';

export function getScriptKeys(scriptId: string) {
  const prefix = `${SCRIPTS_PREFIX}${scriptId}/`;
  return {
    prefix,
    metadata: METADATA_PREFIX + scriptId,
    viewState: `${prefix}view`,
    recordsPrefix: `${prefix}record/`,
    textPrefix: `${prefix}text/`,
    head: `${prefix}text/head`,
    manifest: `${prefix}text/manifest`,
    chunkPrefix: `${prefix}text/chunk/`,
    journalPrefix: `${prefix}text/journal/`,
  };
}

export type ScriptKeys = ReturnType<typeof getScriptKeys>;

/** Rebuilt attachment values that wait for their feature to register. */
export function getRebuiltAttachmentPrefix(attachmentName: string): string {
  return `rebuilt/${attachmentName}/`;
}
