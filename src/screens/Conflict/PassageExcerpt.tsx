import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { Text } from '../../components/ui';
import type { LineType } from '../../fountain';
import type { ConflictPassage } from '../../sync/TrackedScript';
import type { Resolution } from '../../sync/types';
import { scriptFonts, space, useTheme } from '../../theme';
import { createExcerpt, type ExcerptLine } from './createExcerpt';

interface Props {
  passage: ConflictPassage;
  side: Resolution;
}

function ScriptLine({ type, runs }: ExcerptLine): ReactElement {
  const { colors } = useTheme();
  if (type === 'blank') {
    return <View style={styles.blank} />;
  }
  const lineStyles: Partial<Record<LineType, TextStyle>> = {
    sceneHeading: styles.bold,
    character: styles.centered,
    parenthetical: styles.centered,
    centered: styles.centered,
    dialogue: styles.dialogue,
    transition: styles.transition,
  };
  return (
    <Text style={[styles.line, lineStyles[type]]}>
      {runs.map(({ text, isChanged }, index) =>
        isChanged ? (
          <Text
            key={index}
            color="accent"
            style={[styles.bold, { backgroundColor: colors.accentTint }]}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

export function PassageExcerpt({ passage, side }: Props): ReactElement {
  const { t } = useTranslation('sync');
  const { context, lines } = useMemo(
    () => createExcerpt(passage, side),
    [passage, side],
  );
  const hasText = lines.some(line => line.type !== 'blank');

  return (
    <View>
      {[...context, ...(hasText ? lines : [])].map((line, index) => (
        <ScriptLine key={index} {...line} />
      ))}
      {!hasText && (
        <Text color="mutedText" style={styles.noText}>
          {t('conflict.noText')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { fontFamily: scriptFonts.regular },
  blank: { height: space.md },
  bold: { fontFamily: scriptFonts.bold },
  centered: { textAlign: 'center' },
  dialogue: { paddingHorizontal: 36 },
  transition: { textAlign: 'right' },
  noText: { fontStyle: 'italic' },
});
