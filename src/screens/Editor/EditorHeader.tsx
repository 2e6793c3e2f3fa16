import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from '../../components/ui';
import { useEditorState } from '../../editor/EditorContext';
import { useScriptField } from '../../storage/hooks';
import type { ScriptDocument } from '../../storage/types';
import { ConflictNotice } from '../../sync/ConflictNotice';
import { MAX_BAR_FONT_SCALE, useTheme } from '../../theme';
import { ScriptMenu } from './ScriptMenu';
import { StatusLine } from './StatusLine';
import { useIsShortWindow } from './useIsShortWindow';

interface Props {
  document: ScriptDocument;
}

export function EditorHeader({ document }: Props): ReactElement | null {
  const { t } = useTranslation(['editor', 'common']);
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { scriptId } = document;
  const title = useScriptField(scriptId, 'title') ?? '';
  const isShortWindow = useIsShortWindow();
  const isHidden = useEditorState(state => state.isFocused && isShortWindow);
  if (isHidden) {
    return null;
  }

  return (
    <View style={[styles.header, { borderColor: colors.divider }]}>
      <View style={styles.bar}>
        <IconButton
          icon={ChevronLeft}
          label={t('common:back')}
          onPress={navigation.goBack}
        />
        <View style={styles.titleBlock}>
          <Text
            role="heading"
            weight="700"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            numberOfLines={1}
          >
            {title}
          </Text>
          <StatusLine scriptId={scriptId} />
        </View>
        <IconButton
          icon={LayoutDashboard}
          label={t('header.beats')}
          onPress={() => navigation.navigate('BeatBoard', { scriptId })}
        />
        <IconButton
          icon={Share}
          label={t('header.export')}
          onPress={() => navigation.navigate('Export', { scriptId })}
        />
        <ScriptMenu document={document} title={title} />
      </View>
      <ConflictNotice scriptId={scriptId} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: StyleSheet.hairlineWidth },
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
  },
  titleBlock: { flex: 1 },
});
