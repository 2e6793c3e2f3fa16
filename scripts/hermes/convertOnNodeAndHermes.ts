import path from 'node:path';

import type { ScriptSource } from '../../src/formats/types';
import { readProjectAsset } from '../readProjectAsset';
import { type Conversion, convertScripts } from './convertScripts';
import { runOnHermes } from './runOnHermes';

/** Converts on Node first, which also finds the fonts that the VM needs. */
export async function convertOnNodeAndHermes(
  sources: readonly ScriptSource[],
): Promise<{ node: Conversion[]; hermes: Conversion[] }> {
  const assetPaths: string[] = [];
  const node = await convertScripts(sources, assetPath => {
    assetPaths.push(assetPath);
    return readProjectAsset(assetPath);
  });
  const hermes = await runOnHermes<Conversion[]>({
    entryPath: path.join(__dirname, 'convertScriptsEntry.ts'),
    input: sources,
    assetPaths,
  });
  return { node, hermes };
}
