import type { ScriptSource } from '../../src/formats/types';
import { convertScripts } from './convertScripts';
import { readHostAsset, runHermesJob } from './host';

runHermesJob((sources: ScriptSource[]) =>
  convertScripts(sources, readHostAsset),
);
