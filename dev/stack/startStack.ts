import { appendFileSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DEFAULT_DATABASE_URL, loadEnvironmentFile } from './environment';
import { ManagedProcess } from './ManagedProcess';
import { buildDirectory } from './paths';
import { findFreePort, isPortOpen, waitForApi, waitUntil } from './ports';
import { startPreviewServer } from './previewServer';
import { findPython, runPythonModule } from './python';
import { createServerProcesses, type ServerProcesses } from './serverProcesses';

interface StackOptions {
  /** Also bundles and serves the preview. */
  hasPreview?: boolean;
  /** Also starts the Celery workers and the SMTP sink. */
  hasWorker?: boolean;
  apiWorkerCount?: number;
  /** Server settings. */
  env?: Record<string, string>;
}

export interface Stack {
  apiUrl: string;
  previewUrl: string;
  databaseUrl: string;
  /** Fault tests stop and start these. */
  processes: ServerProcesses & { redis: ManagedProcess };
  /** Queues the Celery task `name`, as the scheduler would. */
  sendTask(name: string): void;
  stop(): Promise<void>;
}

function appendToLog(processName: string, text: string): void {
  appendFileSync(
    path.join(buildDirectory, 'stack.log'),
    `[${processName}] ${text}`,
  );
}

/**
 * Starts the real server for a test or a benchmark, on free ports, with its own
 * database and its own Redis. Server output goes to build/stack.log.
 */
export async function startStack({
  hasPreview = false,
  hasWorker = false,
  apiWorkerCount = 1,
  env: extraEnv,
}: StackOptions = {}): Promise<Stack> {
  loadEnvironmentFile();
  mkdirSync(buildDirectory, { recursive: true });
  const python = findPython();
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'sceneway-'));
  const [apiPort, previewPort, redisPort, smtpPort] = await Promise.all(
    Array.from({ length: 4 }, findFreePort),
  );
  const apiUrl = `http://127.0.0.1:${apiPort}`;
  const previewUrl = `http://127.0.0.1:${previewPort}`;
  const databaseUrl = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  databaseUrl.pathname = `sceneway_test_${process.pid}_${apiPort}`;

  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl.href,
    REDIS_URL: `redis://127.0.0.1:${redisPort}/0`,
    PUBLIC_URL: apiUrl,
    PREVIEW_URL: previewUrl,
    SMTP_PORT: String(smtpPort),
    MEDIA_DIRECTORY: path.join(dataDirectory, 'media'),
    ...extraEnv,
  };
  const processes = {
    ...createServerProcesses({
      python,
      env,
      bindAddress: `127.0.0.1:${apiPort}`,
      apiWorkerCount,
      dataDirectory,
      onOutput: appendToLog,
    }),
    redis: new ManagedProcess({
      command: 'redis-server',
      args: ['--bind', '127.0.0.1', '--port', String(redisPort), '--save', ''],
      cwd: dataDirectory,
      onOutput: text => appendToLog('redis', text),
    }),
  };

  processes.redis.start();
  await waitUntil('redis-server', () => isPortOpen(redisPort));
  runPythonModule(python, ['dev', 'prepare'], env);
  processes.api.start();
  if (hasWorker) {
    processes.worker.start();
    processes.transcriber.start();
    processes.smtp.start();
  }
  const stopPreview = hasPreview
    ? await startPreviewServer({
        apiUrl,
        port: previewPort,
        outputDirectory: path.join(dataDirectory, 'preview'),
        mode: 'production',
      })
    : undefined;
  await waitForApi(apiUrl);

  function sendTask(name: string): void {
    runPythonModule(python, ['celery', '--app=dev.worker', 'call', name], env);
  }

  async function stop(): Promise<void> {
    const { redis, ...serverProcesses } = processes;
    await Promise.all([
      stopPreview?.(),
      ...Object.values(serverProcesses).map(child => child.stop('SIGKILL')),
    ]);
    runPythonModule(python, ['dev', 'drop'], env);
    await redis.stop();
    rmSync(dataDirectory, { recursive: true });
  }

  return {
    apiUrl,
    previewUrl,
    databaseUrl: databaseUrl.href,
    processes,
    sendTask,
    stop,
  };
}
