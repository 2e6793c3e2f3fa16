import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useProfile } from '../../account/hooks';
import { getAiUsedToday } from '../../account/usage';
import { Button, Card, Text } from '../../components/ui';
import { truncateGraphemes } from '../../text/graphemes';
import { upperCaseLatin } from '../../text/letterCase';
import { cornerRadius, space, useTheme } from '../../theme';

const MIN_FIGURE_WIDTH = 110;

interface Props {
  onOpenPlans(): void;
}

export function ProfileCard({ onOpenPlans }: Props): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'screen' });
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const profile = useProfile();
  const isPro = profile.tier === 'pro';
  const usage = { used: getAiUsedToday(profile), limit: profile.aiDailyLimit };
  const figures = [
    isPro
      ? { value: t('unlimited'), label: t('aiGenerations') }
      : { value: t('aiUsage', usage), label: t('aiUsedToday') },
    { value: String(profile.welcomeCredits), label: t('credits') },
  ];

  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <View
          aria-hidden
          style={[styles.avatar, { backgroundColor: colors.accentTint }]}
        >
          <Text allowFontScaling={false} variant="title" color="accent">
            {upperCaseLatin(truncateGraphemes(profile.email, 1))}
          </Text>
        </View>
        <View style={styles.name}>
          <Text weight="600">{profile.email}</Text>
          <Text variant="footnote" color="mutedText">
            {t(profile.tier)}
          </Text>
        </View>
      </View>
      <View style={styles.figures}>
        {figures.map(({ value, label }) => (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${value}`}
            style={[
              styles.figure,
              {
                backgroundColor: colors.field,
                flexBasis: MIN_FIGURE_WIDTH * fontScale,
              },
            ]}
          >
            <Text variant="title">{value}</Text>
            <Text variant="footnote" color="mutedText">
              {label}
            </Text>
          </View>
        ))}
      </View>
      <Button
        label={t(isPro ? 'manage' : 'upgrade')}
        variant={isPro ? 'tinted' : 'primary'}
        onPress={onOpenPlans}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  avatar: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.pill,
  },
  name: { flex: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  figure: { flexGrow: 1, padding: space.md, borderRadius: cornerRadius.md },
});
