import { execFileSync, spawnSync } from 'node:child_process';
import { serverDirectory } from './paths';

/** Returns the interpreter of the server's virtual environment. */
export function findPython(): string {
  const result = spawnSync('poetry', ['env', 'info', '--executable'], {
    cwd: serverDirectory,
    encoding: 'utf8',
  });
  if (result.error) {
    throw new Error(
      'Poetry is not on PATH. See the prerequisites in README.md.',
    );
  }
  const python = result.stdout.trim();
  if (
    result.status !== 0 ||
    spawnSync(python, ['-c', 'import flask']).status !== 0
  ) {
    throw new Error(
      "The server's packages are missing. Run: poetry -C server install",
    );
  }
  return python;
}

/** Runs `python -m ARGS` in server/ and returns its output. A failure throws its error output. */
export function runPythonModule(
  python: string,
  args: string[],
  env = process.env,
): string {
  try {
    return execFileSync(python, ['-m', ...args], {
      cwd: serverDirectory,
      env,
      encoding: 'utf8',
      stdio: 'pipe',
    });
  } catch (error) {
    throw new Error((error as { stderr: string }).stderr.trim(), {
      cause: error,
    });
  }
}
