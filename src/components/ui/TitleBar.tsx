import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  MIN_TOUCH_SIZE,
  MAX_BAR_FONT_SCALE,
  space,
  useTheme,
} from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  actions?: ReactNode;
}

export function TitleBar({ title, actions }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();

  return (
    <View style={[styles.bar, { borderBottomColor: colors.divider }]}>
      <View style={styles.side}>
        <IconButton
          icon={ChevronLeft}
          label={t('back')}
          onPress={navigation.goBack}
        />
      </View>
      <Text
        role="heading"
        variant="headline"
        weight="700"
        numberOfLines={2}
        align="center"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    gap: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  side: {
    flexGrow: 1,
    flexBasis: 0,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
  },
  actions: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
