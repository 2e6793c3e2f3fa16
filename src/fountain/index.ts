export { parseCue, type Cue } from './cue';
export { PLAIN_STYLE } from './emphasis';
export { FountainDocument, type LineChange } from './FountainDocument';
export {
  getLineRuns,
  getLineSpans,
  getPlainText,
  getRunsText,
  isPlainLine,
} from './inline';
export { getLineLayout, isDualCue, type LineLayout } from './lineLayout';
export { getElementText, parseScript, readScript } from './script';
export { isPrintedElement } from './ScriptBuilder';
export { classifyLine, CONTINUATION_LINE, isUpperCase } from './syntax';
export type * from './types';
export { getCompletions, type Completion } from './completion';
export { CompletionIndex, type Term } from './CompletionIndex';
export { formatLine, type LineOptions } from './formatLine';
export { createPlainRuns } from './formatRuns';
export {
  formatPlainText,
  formatScript,
  type DraftElement,
  type DraftScript,
  type DraftTitleField,
} from './formatScript';
export {
  filterOutline,
  findOutlineIndex,
  getOutline,
  getSceneLabel,
  getScenes,
  getSpeakers,
  type OutlineItem,
  type OutlineScene,
  type OutlineSection,
} from './outline';
export { parseSceneHeading, type SceneHeading } from './sceneHeading';
export { preserveLineTypes } from './preserveLineTypes';
export { moveScene } from './moveScene';
export { findNameOccurrences, renameCharacter } from './renameCharacter';
export {
  getStatistics,
  type NamedCount,
  type ScriptStatistics,
} from './statistics';
export {
  getTitleValueText,
  readTitleValues,
  TITLE_FIELD_NAMES,
  writeTitleValues,
  type TitleFieldName,
  type TitleValues,
} from './titlePage';
