export { parseCue, type Cue } from './cue';
export { PLAIN_STYLE } from './emphasis';
export { FountainDocument, type LineChange } from './FountainDocument';
export { getLineRuns, getLineSpans, getPlainText, getRunsText } from './inline';
export { getLineLayout, type LineLayout } from './lineLayout';
export { getElementText, parseScript, readScript } from './script';
export { isPrintedElement } from './ScriptBuilder';
export { classifyLine, isUpperCase } from './syntax';
export type * from './types';
