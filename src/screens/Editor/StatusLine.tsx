import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/ui';
import { useScriptSyncText } from '../../sync/hooks';
import { MAX_BAR_FONT_SCALE, space, useTheme } from '../../theme';
import { useSettledSaveState } from './useSettledSaveState';

const SAVE_ICONS = {
  saved: { icon: Check, color: 'accent' },
  saving: { icon: Ellipsis, color: 'mutedText' },
  failed: { icon: TriangleAlert, color: 'danger' },
} as const;

interface Props {
  scriptId: string;
}

export function StatusLine({ scriptId }: Props): ReactElement {
  const { t } = useTranslation('editor');
  const { colors } = useTheme();
  const saveState = useSettledSaveState();
  const syncText = useScriptSyncText(scriptId);
  const { icon: SaveIcon, color } = SAVE_ICONS[saveState];
  const hasFailed = saveState === 'failed';

  return (
    <View style={styles.line}>
      <SaveIcon size={12} color={colors[color]} />
      <Text
        role={hasFailed ? 'alert' : undefined}
        variant="caption"
        color={hasFailed ? 'danger' : 'mutedText'}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.text}
      >
        {t(`status.${saveState}`)}
        {!hasFailed && syncText !== null && ` · ${syncText}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  text: { flexShrink: 1 },
});
