import type { Device } from './Device';

interface GenerationOptions {
  mode?: 'Continue' | 'Rewrite dialogue' | 'Character ideas';
  /** See server/dev/ai.py for the keywords that the stand-in reacts to. */
  prompt?: string;
}

export function openAiSheet(device: Device): Promise<void> {
  return device.tapButton('Write with AI');
}

export async function generateText(
  device: Device,
  { mode = 'Continue', prompt = '' }: GenerationOptions = {},
): Promise<void> {
  await openAiSheet(device);
  await device.page.getByRole('radio', { name: mode }).click();
  await device.page.getByLabel('Your request').fill(prompt);
  await device.tapButton('Generate');
}
