import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, space, useTheme } from '../../theme';
import { Divider } from './Divider';
import { TitleBar } from './TitleBar';

interface Props {
  /** Adds a title bar with a back button. */
  title?: string;
  /** Buttons at the trailing edge of the title bar. */
  actions?: ReactNode;
  /** When `false`, `children` fill the screen and handle the bottom inset themselves. */
  isScrollable?: boolean;
  /** Pinned under the content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  actions,
  isScrollable = true,
  footer,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomPadding = { paddingBottom: insets.bottom + space.lg };

  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {title !== undefined && <TitleBar title={title} actions={actions} />}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={space.xxl * 2}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.column,
            styles.content,
            !footer && bottomPadding,
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        children
      )}
      {footer ? (
        <>
          <Divider />
          <View style={[styles.column, styles.footer, bottomPadding]}>
            {footer}
          </View>
        </>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
  },
  content: { flexGrow: 1, gap: space.xl, paddingVertical: space.lg },
  footer: { gap: space.sm, paddingTop: space.md },
});
