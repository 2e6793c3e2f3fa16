import { FountainDocument } from '../fountain';
import type { FontLibrary } from './fonts/FontLibrary';
import { PAPERS } from './geometry';
import { PageComposer } from './PageComposer';
import { paginate } from './paginate';
import { TaskSlicer } from './task';
import { layOutTitlePage } from './titlePage';
import type { LayoutOptions, ScriptLayout, TaskOptions } from './types';

/** Lays out Fountain `source` as the pages that the PDF and its preview show. */
export async function layOutScript(
  source: string,
  options: LayoutOptions,
  fonts: FontLibrary,
  task?: TaskOptions,
): Promise<ScriptLayout> {
  const { paperSize, fallbackTitle } = options;
  const paper = PAPERS[paperSize];
  const slicer = new TaskSlicer(task);
  const document = FountainDocument.parse(source);
  const composer = new PageComposer(fonts, options.includeSceneNumbers);
  const missingCharacters = await paginate({
    document,
    paperSize,
    fonts,
    slicer,
    onPage: blocks => composer.addPage(blocks),
  });

  const titlePage = await layOutTitlePage(
    document,
    fallbackTitle,
    paper,
    fonts,
  );
  let { pages } = composer;
  if (options.includeTitlePage || pages.length === 0) {
    pages = titlePage.pages.concat(pages);
    for (const character of titlePage.missingCharacters) {
      missingCharacters.add(character);
    }
  }
  slicer.finish();
  return {
    title: titlePage.title,
    author: titlePage.author,
    pageWidth: paper.width,
    pageHeight: paper.height,
    pages,
    pageCount: composer.pages.length,
    sceneCount: composer.sceneCount,
    missingCharacters: [...missingCharacters],
  };
}
