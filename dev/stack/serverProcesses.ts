import path from 'node:path';
import { ManagedProcess } from './ManagedProcess';
import { serverDirectory } from './paths';

interface ServerOptions {
  python: string;
  env: NodeJS.ProcessEnv;
  /** `HOST:PORT` of the API. */
  bindAddress: string;
  apiWorkerCount: number;
  dataDirectory: string;
  onOutput(processName: string, text: string): void;
}

export type ServerProcesses = Record<
  'api' | 'worker' | 'transcriber' | 'scheduler' | 'smtp',
  ManagedProcess
>;

/** Returns the processes of the server's dev entry point, not yet started. */
export function createServerProcesses({
  python,
  env,
  bindAddress,
  apiWorkerCount,
  dataDirectory,
  onOutput,
}: ServerOptions): ServerProcesses {
  function createProcess(name: string, args: string[]): ManagedProcess {
    return new ManagedProcess({
      command: python,
      args: ['-u', '-m', ...args],
      cwd: serverDirectory,
      env,
      onOutput: text => onOutput(name, text),
    });
  }

  const celery = ['celery', '--quiet', '--app=dev.worker'];
  return {
    api: createProcess('api', [
      'gunicorn',
      '--worker-class=gevent',
      `--workers=${apiWorkerCount}`,
      `--bind=${bindAddress}`,
      '--graceful-timeout=1',
      '--no-control-socket',
      'dev.wsgi:app',
    ]),
    worker: createProcess('worker', [
      ...celery,
      'worker',
      '--concurrency=2',
      '--without-mingle',
    ]),
    transcriber: createProcess('transcriber', [
      ...celery,
      'worker',
      '--queues=transcription',
      '--hostname=transcriber@%h',
      '--pool=solo',
      '--without-mingle',
    ]),
    scheduler: createProcess('scheduler', [
      ...celery,
      'beat',
      `--schedule=${path.join(dataDirectory, 'schedule')}`,
    ]),
    smtp: createProcess('smtp', ['dev', 'smtp']),
  };
}
