/** `npm run dev`: starts the server, Metro and the preview, and stops them on Ctrl-C. */
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { seedProLogin } from './seedSampleScript';
import {
  DEFAULT_DATABASE_URL,
  DEFAULT_REDIS_URL,
  loadEnvironmentFile,
} from './stack/environment';
import { ManagedProcess } from './stack/ManagedProcess';
import { buildDirectory, projectDirectory } from './stack/paths';
import { isPortOpen, waitForApi } from './stack/ports';
import { startPreviewServer } from './stack/previewServer';
import { findPython, runPythonModule } from './stack/python';
import { createServerProcesses } from './stack/serverProcesses';

const PORTS = { api: 8000, metro: 8081, preview: 8082, smtp: 8025 };

function printOutput(processName: string, text: string): void {
  for (const line of text
    .split('\n')
    .filter(candidate => candidate.trim() !== '')) {
    console.log(`[${processName}] ${line}`);
  }
}

async function assertPortsAreFree(): Promise<void> {
  for (const [name, port] of Object.entries(PORTS)) {
    if (await isPortOpen(port)) {
      throw new Error(
        `Port ${port} (${name}) is in use. Stop the program that holds it.`,
      );
    }
  }
}

async function startDevelopment(): Promise<void> {
  loadEnvironmentFile();
  await assertPortsAreFree();
  const python = findPython();
  const host = process.env.DEV_HOST ?? '127.0.0.1';
  const apiUrl = `http://${host}:${PORTS.api}`;
  const previewUrl = `http://127.0.0.1:${PORTS.preview}`;
  const dataDirectory = path.join(buildDirectory, 'dev');
  mkdirSync(dataDirectory, { recursive: true });

  const env = {
    DATABASE_URL: DEFAULT_DATABASE_URL,
    REDIS_URL: DEFAULT_REDIS_URL,
    PUBLIC_URL: apiUrl,
    PREVIEW_URL: previewUrl,
    SMTP_PORT: String(PORTS.smtp),
    MEDIA_DIRECTORY: path.join(dataDirectory, 'media'),
    ...process.env,
  };
  const serverSummary = runPythonModule(python, ['dev', 'prepare'], env);

  const processes = [
    ...Object.values(
      createServerProcesses({
        python,
        env,
        bindAddress: `${host}:${PORTS.api}`,
        apiWorkerCount: 1,
        dataDirectory,
        onOutput: printOutput,
      }),
    ),
    new ManagedProcess({
      command: 'react-native',
      args: [
        'start',
        `--host=${host}`,
        `--port=${PORTS.metro}`,
        '--no-interactive',
      ],
      cwd: projectDirectory,
      onOutput: text => printOutput('metro', text),
    }),
    new ManagedProcess({
      command: 'tsx',
      args: [
        'watch',
        '--clear-screen=false',
        '--include=src/{editor/webview,fountain,text}/**',
        'scripts/buildEditorPage.ts',
      ],
      cwd: projectDirectory,
      onOutput: text => printOutput('editor', text),
    }),
  ];
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, async () => {
      await Promise.all(processes.map(child => child.stop()));
      process.exit(0);
    });
  }
  processes.forEach(child => child.start());

  await startPreviewServer({
    apiUrl,
    port: PORTS.preview,
    outputDirectory: path.join(dataDirectory, 'preview'),
    mode: 'development',
  });
  await waitForApi(apiUrl);
  await seedProLogin(apiUrl).catch((error: Error) =>
    console.warn(`The Pro test login has no sample script: ${error.message}`),
  );

  console.log(`
Sceneway is running. Ctrl-C stops it.
  Preview  ${previewUrl}
  API      ${apiUrl}
  Metro    http://${host}:${PORTS.metro}

${serverSummary}`);
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
