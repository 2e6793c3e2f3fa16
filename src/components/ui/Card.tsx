import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { cornerRadius, space, useTheme } from '../../theme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      {...viewProps}
      style={[styles.card, { backgroundColor: colors.card }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, borderRadius: cornerRadius.md },
});
