import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/ui';
import { getTitleValueText, type TitleValues } from '../../fountain';
import { cornerRadius, scriptFonts, space, useTheme } from '../../theme';

interface Props {
  values: TitleValues;
  /** Printed when the title page has no title of its own. */
  scriptTitle: string;
}

/** The centred block of the title page, as it is printed. */
export function TitlePagePreview({ values, scriptTitle }: Props): ReactElement {
  const { colors } = useTheme();
  const title = getTitleValueText(values.title);

  return (
    <View
      style={[
        styles.page,
        { backgroundColor: colors.page, borderColor: colors.divider },
      ]}
    >
      <Text
        align="center"
        color={title ? 'text' : 'mutedText'}
        numberOfLines={3}
        style={styles.title}
      >
        {title || scriptTitle}
      </Text>
      {(['credit', 'author', 'source'] as const)
        .filter(name => values[name].trim() !== '')
        .map(name => (
          <Text key={name} align="center" numberOfLines={2} style={styles.line}>
            {getTitleValueText(values[name])}
          </Text>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    minHeight: 184,
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: cornerRadius.md,
  },
  title: {
    marginBottom: space.xs,
    fontFamily: scriptFonts.bold,
    fontSize: 17,
    lineHeight: 24,
  },
  line: { fontFamily: scriptFonts.regular, fontSize: 13, lineHeight: 18 },
});
