import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

export interface ProcessOptions {
  command: string;
  args: string[];
  cwd?: string;
  env?: NodeJS.ProcessEnv;
  onOutput(text: string): void;
}

const STOP_TIMEOUT_MS = 5000;

/** A child process in its own process group, so that a signal reaches its workers too. */
export class ManagedProcess {
  private child: ChildProcess | null = null;

  constructor(private readonly options: ProcessOptions) {}

  get pid(): number | undefined {
    return this.child?.pid;
  }

  start(): void {
    const { command, args, cwd, env, onOutput } = this.options;
    const child = spawn(command, args, {
      cwd,
      env,
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
    });
    child.stdout.setEncoding('utf8').on('data', onOutput);
    child.stderr.setEncoding('utf8').on('data', onOutput);
    child.on('error', error => onOutput(`${error.message}\n`));
    const killChild = (): void => this.sendSignal('SIGKILL');
    process.once('exit', killChild);
    child.on('close', () => {
      process.off('exit', killChild);
      this.child = null;
    });
    this.child = child;
  }

  /** Pass `SIGKILL` to simulate a crash. */
  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    if (!this.child) {
      return;
    }
    const closed = once(this.child, 'close');
    const timer = setTimeout(() => this.sendSignal('SIGKILL'), STOP_TIMEOUT_MS);
    this.sendSignal(signal);
    await closed;
    clearTimeout(timer);
  }

  private sendSignal(signal: NodeJS.Signals): void {
    if (this.pid === undefined) {
      return;
    }
    try {
      process.kill(-this.pid, signal);
    } catch (error) {
      const hasGroupExited = (error as NodeJS.ErrnoException).code === 'ESRCH';
      if (!hasGroupExited) {
        throw error;
      }
    }
  }
}
