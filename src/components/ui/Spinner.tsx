import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space, useTheme } from '../../theme';
import { Text } from './Text';

interface Props {
  message?: string;
}

/** The loading state of a screen or a sheet. */
export function Spinner({ message }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={styles.container}>
      <ActivityIndicator
        aria-label={message ?? t('loading')}
        color={colors.accent}
      />
      {message ? (
        <Text color="mutedText" align="center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xxl,
  },
});
