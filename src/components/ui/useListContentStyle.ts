import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, space } from '../../theme';

/** The `contentContainerStyle` of a list of cards that fills a `Screen`. */
export function useListContentStyle(): StyleProp<ViewStyle> {
  const insets = useSafeAreaInsets();
  return [styles.content, { paddingBottom: insets.bottom + space.lg }];
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: space.sm,
    padding: space.lg,
  },
});
