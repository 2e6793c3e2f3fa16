/** The side of `runOnHermes` that runs inside the VM. */
import { toByteArray } from 'base64-js';

import { type HostData, RESULT_PREFIX } from './protocol';

declare const hermesHostData: HostData;
declare function print(text: string): void;

export async function readHostAsset(assetPath: string): Promise<Uint8Array> {
  if (!(assetPath in hermesHostData.assets)) {
    throw new Error(`${assetPath} is not in the job's assetPaths`);
  }
  return toByteArray(hermesHostData.assets[assetPath]);
}

/** Runs `job` on the caller's input, and returns its JSON result to the caller. */
export function runHermesJob<Input>(
  job: (input: Input) => Promise<unknown>,
): void {
  job(hermesHostData.input as Input).then(
    result => print(RESULT_PREFIX + JSON.stringify(result)),
    error => print(error instanceof Error ? `${error.stack}` : String(error)),
  );
}
