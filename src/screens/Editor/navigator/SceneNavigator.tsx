import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Overlay, Spinner, Text } from '../../../components/ui';
import type { ScriptDocument } from '../../../storage/types';
import { space, useTheme } from '../../../theme';
import { useFountainDocument } from '../../../tools/useFountainDocument';
import { OutlinePanel } from './OutlinePanel';

interface DrawerProps {
  document: ScriptDocument;
  onClose(): void;
}

interface Props extends DrawerProps {
  isVisible: boolean;
}

function Drawer({ document, onClose }: DrawerProps): ReactElement {
  const { t } = useTranslation(['tools', 'common']);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const parsed = useFountainDocument(document);

  return (
    <View
      style={[
        styles.drawer,
        {
          backgroundColor: colors.card,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View style={styles.header}>
        <Text role="heading" variant="title" style={styles.title}>
          {t('navigator.title')}
        </Text>
        <IconButton
          icon={X}
          iconSize={20}
          color="mutedText"
          label={t('common:close')}
          onPress={onClose}
        />
      </View>
      {parsed ? (
        <OutlinePanel document={document} parsed={parsed} onClose={onClose} />
      ) : (
        <Spinner />
      )}
    </View>
  );
}

/** The side drawer of sections and scenes. It does no work while closed. */
export function SceneNavigator({
  document,
  isVisible,
  onClose,
}: Props): ReactElement {
  return (
    <Overlay placement="left" isVisible={isVisible} onClose={onClose}>
      <Drawer document={document} onClose={onClose} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  drawer: { width: '88%', maxWidth: 400 },
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.lg,
    paddingEnd: space.xs,
  },
  title: { flex: 1 },
});
