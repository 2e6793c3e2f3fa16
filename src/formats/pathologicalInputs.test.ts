import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

const TIMEOUT_MS = 180_000;
const MAX_HEAP_MEGABYTES = 256;

// A child process, because Jest can neither cap a heap nor interrupt a loop.
test(
  'pathological scripts convert within a heap limit',
  async () => {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      [
        `--max-old-space-size=${MAX_HEAP_MEGABYTES}`,
        '--import=tsx',
        path.join(__dirname, 'testing/convertPathologicalInputs.ts'),
      ],
      { timeout: TIMEOUT_MS },
    );

    expect(stdout.trim().split('\n')).toHaveLength(17);
  },
  TIMEOUT_MS,
);
