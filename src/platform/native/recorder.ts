import type { Recorder } from '../recorder';
import type { Files } from '../types';

export function createNativeRecorder(_files: Files): Recorder {
  return {};
}
