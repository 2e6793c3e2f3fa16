import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../../components/ui';
import type { Plan } from '../../platform/billing';
import { cornerRadius, space, useTheme } from '../../theme';

interface Props {
  plan: Plan;
  savingPercent: number;
  isSelected: boolean;
  onPress(): void;
}

export function PlanOption({
  plan,
  savingPercent,
  isSelected,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation('billing');
  const { colors } = useTheme();
  const Indicator = isSelected ? CircleCheck : Circle;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.option,
        {
          backgroundColor: colors.card,
          borderColor: isSelected ? colors.accent : colors.card,
        },
      ]}
    >
      <Indicator
        size={22}
        color={isSelected ? colors.accent : colors.mutedText}
      />
      <View style={styles.name}>
        <Text variant="headline">{t(`plans.${plan.id}`)}</Text>
        {savingPercent > 0 && (
          <View style={[styles.badge, { backgroundColor: colors.accent }]}>
            <Text variant="caption" color="onAccent" weight="700">
              {t('saving', { percent: savingPercent })}
            </Text>
          </View>
        )}
      </View>
      <View style={styles.price}>
        <Text variant="headline" weight="700">
          {plan.displayPrice}
        </Text>
        <Text variant="footnote" color="mutedText">
          {t(`perPeriod.${plan.id}`)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 2,
    borderRadius: cornerRadius.md,
  },
  name: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  badge: {
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: cornerRadius.pill,
  },
  price: { flexShrink: 1, alignItems: 'flex-end' },
});
