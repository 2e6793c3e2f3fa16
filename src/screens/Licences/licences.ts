import { utf8toString } from '@exodus/bytes/utf8.js';
import { z } from 'zod';
import type { Files } from '../../platform/types';

/** Written under assets/ by scripts/buildLicences.ts. */
export const LICENCES_ASSET = 'licences.json';

const licenceSchema = z.object({
  name: z.string(),
  licence: z.string(),
  text: z.string(),
});

export type Licence = z.infer<typeof licenceSchema>;

export async function readLicences(files: Files): Promise<Licence[]> {
  const json = utf8toString(await files.readAsset(LICENCES_ASSET));
  return z.array(licenceSchema).parse(JSON.parse(json));
}
