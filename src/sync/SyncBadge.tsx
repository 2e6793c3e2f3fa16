import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../components/ui';
import type { SyncState } from '../storage/types';
import { useTheme } from '../theme';

const badges = {
  local: { icon: Smartphone, color: 'mutedText' },
  syncing: { icon: RefreshCw, color: 'mutedText' },
  synced: { icon: CloudCheck, color: 'accent' },
  conflict: { icon: TriangleAlert, color: 'warning' },
} as const;

interface Props {
  state: SyncState;
}

export function SyncBadge({ state }: Props): ReactElement {
  const { t } = useTranslation('sync');
  const { colors } = useTheme();
  const { icon: BadgeIcon, color } = badges[state];

  return (
    <View style={styles.badge}>
      <BadgeIcon size={14} color={colors[color]} />
      <Text variant="caption" color={color} weight="600" style={styles.label}>
        {t(`badge.${state}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  label: { flexShrink: 1 },
});
