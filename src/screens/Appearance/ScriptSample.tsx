import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/ui';
import { scriptFonts, space, useTheme } from '../../theme';

const LINE_HEIGHT_RATIO = 22 / 16;

interface Props {
  fontSize: number;
}

export function ScriptSample({ fontSize }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const font = {
    fontSize,
    lineHeight: fontSize * LINE_HEIGHT_RATIO,
    fontFamily: scriptFonts.regular,
  };

  return (
    <View style={[styles.page, { backgroundColor: colors.page }]}>
      <Text style={[font, styles.heading]}>
        {t('appearance.sample.heading')}
      </Text>
      <Text style={font}>{t('appearance.sample.action')}</Text>
      <View>
        <Text align="center" style={font}>
          {t('appearance.sample.character')}
        </Text>
        <Text style={[font, styles.dialogue]}>
          {t('appearance.sample.dialogue')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.lg, padding: space.lg },
  heading: { fontFamily: scriptFonts.bold },
  dialogue: { paddingHorizontal: space.xxl },
});
