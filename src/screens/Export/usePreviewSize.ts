import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAPERS } from '../../pagination/geometry';
import { MAX_CONTENT_WIDTH, space } from '../../theme';

export const PAGE_GAP = space.md;

interface PreviewSize {
  /** The width of the screen's content column. */
  contentWidth: number;
  /** Two pages fit side by side. */
  pageWidth: number;
  /** Fits the taller paper, so that the controls below never move. */
  height: number;
}

export function usePreviewSize(): PreviewSize {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const contentWidth =
    Math.min(width - left - right, MAX_CONTENT_WIDTH) - 2 * space.lg;
  const pageWidth = (contentWidth - PAGE_GAP) / 2;
  const height = (pageWidth * PAPERS.a4.height) / PAPERS.a4.width;
  return { contentWidth, pageWidth, height: height + 2 * space.sm };
}
