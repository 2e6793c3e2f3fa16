import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, IconButton, RowGroup, Screen, Text } from '../../components/ui';
import {
  MAX_SCRIPT_FONT_SIZE,
  MIN_SCRIPT_FONT_SIZE,
  useSetting,
} from '../../settings';
import { space } from '../../theme';
import { ScriptSample } from './ScriptSample';
import { ThemeOption } from './ThemeOption';

const THEME_PREFERENCES = ['system', 'light', 'dark', 'sepia'] as const;

export function AppearanceScreen(): ReactElement {
  const { t } = useTranslation();
  const [theme, setTheme] = useSetting('theme');
  const [fontSize, setFontSize] = useSetting('scriptFontSize');

  return (
    <Screen title={t('appearance.title')}>
      <RowGroup title={t('appearance.theme')}>
        <Card
          role="radiogroup"
          aria-label={t('appearance.theme')}
          style={styles.themes}
        >
          {THEME_PREFERENCES.map(preference => (
            <ThemeOption
              key={preference}
              preference={preference}
              isSelected={preference === theme}
              onPress={() => setTheme(preference)}
            />
          ))}
        </Card>
      </RowGroup>
      <RowGroup
        title={t('appearance.textSize')}
        footer={t('appearance.textSizeNote')}
      >
        <View style={styles.stepper}>
          <IconButton
            icon={Minus}
            color="accent"
            label={t('appearance.smaller')}
            isDisabled={fontSize <= MIN_SCRIPT_FONT_SIZE}
            onPress={() => setFontSize(fontSize - 1)}
          />
          <Text aria-live="polite" variant="headline">
            {t('appearance.points', { size: fontSize })}
          </Text>
          <IconButton
            icon={Plus}
            color="accent"
            label={t('appearance.larger')}
            isDisabled={fontSize >= MAX_SCRIPT_FONT_SIZE}
            onPress={() => setFontSize(fontSize + 1)}
          />
        </View>
        <ScriptSample fontSize={fontSize} />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  themes: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: space.sm,
  },
});
