import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Cloud from 'lucide-react-native/icons/cloud';
import Mic from 'lucide-react-native/icons/mic';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../account/hooks';
import { Row, RowGroup, Screen, Text } from '../../components/ui';
import { space, useTheme } from '../../theme';
import { Checkout } from './Checkout';
import { SubscriptionDetails } from './SubscriptionDetails';

const BENEFITS = [
  { name: 'sync', icon: Cloud },
  { name: 'ai', icon: Sparkles },
  { name: 'transcription', icon: Mic },
] as const;

export function UpgradeScreen(): ReactElement {
  const { t } = useTranslation('billing');
  const { colors } = useTheme();
  const isPro = useProfile().tier === 'pro';

  return (
    <Screen title={t('title')}>
      <View style={styles.heading}>
        {isPro && <BadgeCheck size={44} color={colors.accent} />}
        <Text role="heading" variant="largeTitle" align="center">
          {t(isPro ? 'member' : 'pitch')}
        </Text>
        <Text color="mutedText" align="center">
          {t(isPro ? 'memberDetail' : 'pitchDetail')}
        </Text>
      </View>
      <RowGroup>
        {BENEFITS.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            label={t(`benefits.${name}`)}
            description={t(`benefits.${name}Detail`)}
          />
        ))}
      </RowGroup>
      {isPro ? <SubscriptionDetails /> : <Checkout />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: space.xs, paddingTop: space.sm },
});
