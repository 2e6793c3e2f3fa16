import { useWindowDimensions } from 'react-native';

const MAX_SHORT_HEIGHT = 500;

/** True on a phone in landscape, where a keyboard leaves few lines visible. */
export function useIsShortWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && height < MAX_SHORT_HEIGHT;
}
