import { existsSync } from 'node:fs';
import path from 'node:path';
import { projectDirectory } from './paths';

export const DEFAULT_DATABASE_URL = 'postgresql://127.0.0.1:5432/sceneway_dev';
export const DEFAULT_REDIS_URL = 'redis://127.0.0.1:6379/0';

/** Adds the variables of `.env` that are not already set. */
export function loadEnvironmentFile(): void {
  const filePath = path.join(projectDirectory, '.env');
  if (existsSync(filePath)) {
    process.loadEnvFile(filePath);
  }
}
