import type { Files, Picker, Share } from '../../src/platform/types';

/** Downloads the file in place of opening a share sheet. */
export function createBrowserShare(files: Files): Share {
  return {
    async shareFile({ path, mimeType }) {
      const bytes = new Uint8Array(await files.readBytes(path));
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
      link.download = path.slice(path.lastIndexOf('/') + 1);
      link.click();
    },
  };
}

export const browserPicker: Picker = {
  async pickFile() {
    const input = document.createElement('input');
    input.type = 'file';
    await new Promise(resolve => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    const file = input.files?.[0];
    if (!file) {
      return null;
    }
    return {
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};
