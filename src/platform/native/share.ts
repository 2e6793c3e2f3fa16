import ShareSheet from 'react-native-share';
import type { Share } from '../types';

export const nativeShare: Share = {
  async shareFile({ path, mimeType }) {
    const encodedPath = path.split('/').map(encodeURIComponent).join('/');
    await ShareSheet.open({
      url: `file://${encodedPath}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
};
