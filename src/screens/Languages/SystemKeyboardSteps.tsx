import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { RowGroup, Text } from '../../components/ui';
import { cornerRadius, space, useTheme } from '../../theme';

const STEPS = ['open', 'add', 'change'] as const;

export function SystemKeyboardSteps(): ReactElement {
  const { t } = useTranslation('languages');
  const { colors } = useTheme();
  const system = Platform.OS === 'ios' ? 'ios' : 'android';

  return (
    <RowGroup
      title={t('systemKeyboard.title')}
      footer={t('systemKeyboard.footer')}
    >
      {STEPS.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={[styles.number, { backgroundColor: colors.accentTint }]}>
            <Text color="accent" weight="700">
              {index + 1}
            </Text>
          </View>
          <Text style={styles.text}>
            {t(`systemKeyboard.${system}.${step}`)}
          </Text>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  number: {
    minWidth: 36,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.sm,
  },
  text: { flex: 1 },
});
