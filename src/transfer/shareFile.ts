import type { OutputFile } from '../formats/types';
import type { Platform } from '../platform';

export type SharingPlatform = Pick<Platform, 'files' | 'share'>;

/**
 * Opens the share sheet on `file`. The receiving app can read the file after
 * the sheet closes, so it stays in the cache until the next export.
 */
export async function shareFile(
  { files, share }: SharingPlatform,
  { name, mimeType, bytes }: OutputFile,
): Promise<void> {
  const directory = `${files.cacheDirectory}/exports`;
  const path = `${directory}/${name}`;
  await files.deletePath(directory);
  await files.writeBytes(path, bytes);
  await share.shareFile({ path, mimeType });
}
