import { startStack } from '../../dev/stack/startStack';

export default async function startSharedStack(): Promise<() => Promise<void>> {
  const stack = await startStack({ hasPreview: true, hasWorker: true });
  process.env.E2E_API_URL = stack.apiUrl;
  process.env.E2E_PREVIEW_URL = stack.previewUrl;
  return stack.stop;
}
