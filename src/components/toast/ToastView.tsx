import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { FLOATING_SHADOW, cornerRadius, space, useTheme } from '../../theme';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { useToastStore } from './ToastProvider';

const tones = {
  info: { icon: Info, color: 'mutedText' },
  success: { icon: CircleCheck, color: 'success' },
  error: { icon: CircleAlert, color: 'danger' },
} as const;

/** Clears the title bar. At the top, a toast is never under the keyboard or over the toolbar. */
const TOP_OFFSET = 64;

export function ToastView(): ReactElement | null {
  const { toast, hideToast } = useStore(useToastStore());
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();

  if (!toast) {
    return null;
  }
  const { message, action } = toast;
  // A shadow is invisible in the dark theme, so a lighter surface lifts the toast.
  const backgroundColor = isDark ? colors.divider : colors.card;
  const { icon: ToneIcon, color } = tones[toast.tone ?? 'info'];

  return (
    <View style={[styles.container, { top: insets.top + TOP_OFFSET }]}>
      <View
        role="status"
        style={[
          styles.toast,
          !action && styles.passThrough,
          { backgroundColor, borderColor: colors.divider },
        ]}
      >
        <ToneIcon size={18} color={colors[color]} />
        <Text variant="footnote" weight="500" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            label={action.label}
            variant="plain"
            size="small"
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderRadius: cornerRadius.lg,
    boxShadow: FLOATING_SHADOW,
  },
  passThrough: { pointerEvents: 'none' },
  message: { flexShrink: 1, maxWidth: 420, paddingVertical: space.md },
  action: { marginEnd: -space.lg },
});
