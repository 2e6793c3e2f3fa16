import type { Schemas } from '../api/client';

export type GenerationRequest = Schemas['GenerationRequest'];
export type GenerationMode = GenerationRequest['mode'];

/** The server counts both limits in Unicode code points. */
export const MAX_PROMPT_LENGTH = 1000;
export const MAX_PASSAGE_LENGTH = 4000;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
