/** Starts the output line that holds the job's result as JSON. */
export const RESULT_PREFIX = 'RESULT ';

export interface HostData {
  input: unknown;
  /** Base64 contents by path under assets/. */
  assets: Record<string, string>;
}
