import type { Recorder } from '../../src/platform/recorder';
import type { Files } from '../../src/platform/types';

export function createBrowserRecorder(_files: Files): Recorder {
  return {};
}
