import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/ui';
import { space } from '../../theme';

interface Props {
  onFind(): void;
}

/** The bar under the script while the keyboard is hidden. */
export function BottomBar({ onFind }: Props): ReactElement {
  const { t } = useTranslation('editor');
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <IconButton
          icon={Search}
          label={t('bottomBar.find')}
          onPress={onFind}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm + 2,
  },
  side: { flexGrow: 1, flexBasis: 0, flexDirection: 'row' },
});
