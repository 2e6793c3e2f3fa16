import { readProjectAsset } from '../../../scripts/readProjectAsset';
import { getRunsText } from '../../fountain';
import { FontLibrary } from '../fonts/FontLibrary';
import { layOutScript } from '../layOutScript';
import type { LayoutOptions, Page, ScriptLayout } from '../types';

export const DEFAULT_OPTIONS: LayoutOptions = {
  paperSize: 'letter',
  includeTitlePage: false,
  includeSceneNumbers: false,
  fallbackTitle: 'Untitled',
};

export const testFonts = new FontLibrary(readProjectAsset);

export function layOut(
  source: string,
  options?: Partial<LayoutOptions>,
): Promise<ScriptLayout> {
  return layOutScript(source, { ...DEFAULT_OPTIONS, ...options }, testFonts);
}

/** Returns the text of each line of `page`, without the page number. */
export function getLineTexts(page: Page): string[] {
  return page.lines
    .filter(line => line.kind !== 'pageNumber')
    .map(line => getRunsText(line.runs));
}

export async function layOutTexts(
  source: string,
  options?: Partial<LayoutOptions>,
): Promise<string[][]> {
  return (await layOut(source, options)).pages.map(getLineTexts);
}

/** Returns one action element of `rowCount` rows, and a blank line. */
export function createPadding(rowCount: number): string {
  return `${'padding\n'.repeat(rowCount)}\n`;
}
