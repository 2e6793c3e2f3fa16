import X from 'lucide-react-native/icons/x';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PanResponder, ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  MAX_BAR_FONT_SCALE,
  MAX_CONTENT_WIDTH,
  cornerRadius,
  space,
  useTheme,
} from '../../theme';
import type { Icon } from './icon';
import { IconButton } from './IconButton';
import { Overlay, type OverlayProps } from './Overlay';
import { Text } from './Text';

const SWIPE_CLOSE_DISTANCE = 40;

interface Props extends OverlayProps {
  title: string;
  icon?: Icon;
  /** Shown before the close button. */
  actions?: ReactNode;
  /** When `false`, `children` bring their own list and padding. */
  isScrollable?: boolean;
  /** Pinned under the content. */
  footer?: ReactNode;
}

/** A bottom sheet that stays above the keyboard. A downward swipe on its header closes it. */
export function Sheet({
  title,
  icon: TitleIcon,
  actions,
  isScrollable = true,
  footer,
  children,
  ...overlayProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const { onClose } = overlayProps;

  const swipeResponder = useMemo(
    () =>
      PanResponder.create({
        // A Modal claims every touch that no child claims at its start.
        onStartShouldSetPanResponder: () => true,
        onPanResponderRelease: (_, gesture) => {
          if (gesture.dy > SWIPE_CLOSE_DISTANCE) {
            onClose();
          }
        },
      }),
    [onClose],
  );

  return (
    <Overlay {...overlayProps} placement="bottom">
      <View
        style={[
          styles.sheet,
          {
            backgroundColor: colors.card,
            marginTop: insets.top + space.xxl,
            paddingBottom: (isKeyboardVisible ? 0 : insets.bottom) + space.lg,
          },
        ]}
      >
        <View {...swipeResponder.panHandlers}>
          <View
            style={[styles.handle, { backgroundColor: colors.mutedText }]}
          />
          <View style={styles.header}>
            {TitleIcon && <TitleIcon size={20} color={colors.accent} />}
            <Text
              role="heading"
              variant="headline"
              weight="700"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </Text>
            {actions}
            <IconButton
              icon={X}
              iconSize={20}
              color="mutedText"
              label={t('close')}
              onPress={onClose}
            />
          </View>
        </View>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: cornerRadius.xl,
    borderTopRightRadius: cornerRadius.xl,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: space.sm,
    borderRadius: cornerRadius.pill,
    opacity: 0.5,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: space.lg,
    paddingEnd: space.xs,
    paddingVertical: space.xs,
  },
  title: { flex: 1 },
  content: { gap: space.md, paddingHorizontal: space.lg },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md },
});
