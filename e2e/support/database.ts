import { execFileSync } from 'node:child_process';
import type { Stack } from '../../dev/stack/startStack';

/** Returns the resulting rows, one a line and without headings. */
export function runSql({ databaseUrl }: Stack, sql: string): string {
  const options = ['--set=ON_ERROR_STOP=1', '--no-align', '--tuples-only'];
  return execFileSync('psql', [...options, databaseUrl], { input: sql })
    .toString()
    .trim();
}
