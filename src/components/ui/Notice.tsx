import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import {
  StyleSheet,
  View,
  useWindowDimensions,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { cornerRadius, space, useTheme } from '../../theme';
import type { Icon } from './icon';
import { Text } from './Text';

const MIN_CONTENT_WIDTH = 190;

const tones = {
  info: { icon: Info, color: 'accent', background: 'accentTint' },
  warning: { icon: TriangleAlert, color: 'warning', background: 'warningTint' },
  error: { icon: CircleAlert, color: 'danger', background: 'dangerTint' },
} as const;

interface Props {
  message: string;
  title?: string;
  tone?: keyof typeof tones;
  icon?: Icon;
  /** A small button at the trailing edge, or below the text when that would be too narrow. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon,
  action,
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { color, background } = tones[tone];
  const LeadingIcon = icon ?? tones[tone].icon;

  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[background] }, style]}
    >
      <View
        style={[styles.content, { flexBasis: MIN_CONTENT_WIDTH * fontScale }]}
      >
        <LeadingIcon size={18} color={colors[color]} />
        <View style={styles.text}>
          {title ? <Text weight="600">{title}</Text> : null}
          <Text variant="footnote">{message}</Text>
        </View>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.md,
    rowGap: space.xs,
    padding: space.md,
    borderRadius: cornerRadius.md,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  text: { flex: 1 },
});
