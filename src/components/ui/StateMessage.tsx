import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cornerRadius, space, useTheme } from '../../theme';
import type { Icon } from './icon';
import { Text } from './Text';

interface Props {
  icon: Icon;
  title: string;
  message?: string;
  tone?: 'accent' | 'warning' | 'danger';
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** The empty, offline or error state of a screen or a sheet. */
export function StateMessage({
  icon: StateIcon,
  title,
  message,
  tone = 'accent',
  children,
}: Props): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={styles.container}>
      <View style={[styles.icon, { backgroundColor: colors[`${tone}Tint`] }]}>
        <StateIcon size={34} color={colors[tone]} />
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="mutedText" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xxl,
  },
  icon: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.md,
    borderRadius: cornerRadius.pill,
  },
  message: { maxWidth: 300 },
  actions: { maxWidth: '100%', gap: space.sm, marginTop: space.lg },
});
