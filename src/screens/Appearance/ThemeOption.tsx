import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Text, Touchable } from '../../components/ui';
import type { Settings } from '../../settings';
import {
  cornerRadius,
  space,
  themes,
  useTheme,
  type ThemeName,
} from '../../theme';

const MIN_OPTION_WIDTH = 56;

interface Props {
  preference: Settings['theme'];
  isSelected: boolean;
  onPress(): void;
}

export function ThemeOption({
  preference,
  isSelected,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const themeNames: ThemeName[] =
    preference === 'system' ? ['light', 'dark'] : [preference];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, { flexBasis: MIN_OPTION_WIDTH * fontScale }]}
    >
      <View
        style={[
          styles.swatch,
          { borderColor: isSelected ? colors.accent : colors.divider },
        ]}
      >
        {themeNames.map(name => {
          const palette = themes[name].colors;
          return (
            <View
              key={name}
              style={[
                styles.page,
                themeNames.length > 1 && styles.halfPage,
                { backgroundColor: palette.page },
              ]}
            >
              <View
                style={[
                  styles.line,
                  styles.heading,
                  { backgroundColor: palette.text },
                ]}
              />
              <View
                style={[styles.line, { backgroundColor: palette.mutedText }]}
              />
              <View
                style={[
                  styles.line,
                  styles.cue,
                  { backgroundColor: palette.accent },
                ]}
              />
              <View
                style={[
                  styles.line,
                  styles.dialogue,
                  { backgroundColor: palette.mutedText },
                ]}
              />
            </View>
          );
        })}
      </View>
      <View style={styles.label}>
        {isSelected && <CircleCheck size={14} color={colors.accent} />}
        <Text
          variant="footnote"
          weight="600"
          color={isSelected ? 'accent' : 'text'}
        >
          {t(`appearance.themes.${preference}`)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, gap: space.sm },
  swatch: {
    height: 84,
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: cornerRadius.md,
  },
  page: {
    flex: 1,
    justifyContent: 'center',
    gap: 7,
    paddingHorizontal: space.sm,
  },
  halfPage: { paddingHorizontal: space.xs },
  line: { height: 3, borderRadius: cornerRadius.pill },
  heading: { width: '70%' },
  cue: { width: '36%', alignSelf: 'center' },
  dialogue: { width: '66%', alignSelf: 'center' },
  label: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
});
