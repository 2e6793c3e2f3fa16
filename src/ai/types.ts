import type { Schemas } from '../api/client';

export type GenerationRequest = Schemas['GenerationRequest'];
export type GenerationMode = GenerationRequest['mode'];

/** `truncated`: the text reached a length limit. `stopped`: by the writer or by an error. */
export type StreamEnd = 'complete' | 'truncated' | 'stopped';

export interface StreamOptions {
  signal: AbortSignal;
  onText(text: string): void;
}

/** The server counts both limits in Unicode code points. */
export const MAX_PROMPT_LENGTH = 1000;
export const MAX_PASSAGE_LENGTH = 4000;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
