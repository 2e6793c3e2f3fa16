import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { space, useTheme } from '../../theme';
import { Text } from './Text';

interface Props {
  message: string;
}

export function FieldError({ message }: Props): ReactElement {
  const { colors } = useTheme();

  useEffect(
    () => AccessibilityInfo.announceForAccessibility(message),
    [message],
  );

  return (
    <View role="alert" style={styles.error}>
      <CircleAlert size={16} color={colors.danger} />
      <Text variant="footnote" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  message: { flex: 1 },
});
