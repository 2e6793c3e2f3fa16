import { createRequiredContext } from '../hooks/createRequiredContext';
import type { ScriptRepository } from './ScriptRepository';

export const [StorageContext, useStorage] =
  createRequiredContext<ScriptRepository>('StorageProvider');
