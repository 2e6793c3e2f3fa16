import { layOut, testFonts } from '../../../pagination/testing/layOut';
import type { LayoutOptions } from '../../../pagination/types';
import { writePdf } from '../writePdf';

export async function createPdf(
  source: string,
  options?: Partial<LayoutOptions>,
): Promise<Uint8Array> {
  return writePdf(await layOut(source, options), testFonts);
}
