import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/ui';
import { scriptFonts, space, useTheme } from '../../theme';
import {
  markChangedWords,
  type ComparisonRow,
  type LineRow,
} from './compareVersions';

const changeStyles = {
  removed: { sign: '−', color: 'danger', tint: 'dangerTint' },
  added: { sign: '+', color: 'success', tint: 'successTint' },
} as const;

interface Props {
  row: ComparisonRow;
}

interface ChangedLineProps extends Omit<LineRow, 'kind'> {
  kind: keyof typeof changeStyles;
}

function ChangedLine({
  kind,
  text,
  counterpart = '',
}: ChangedLineProps): ReactElement {
  const { t } = useTranslation('history');
  const { colors } = useTheme();
  const { sign, color, tint } = changeStyles[kind];
  const background = { backgroundColor: colors[tint] };

  return (
    <View
      accessible
      aria-label={t(`${kind}Line`, { text })}
      style={[styles.line, background]}
    >
      <Text color={color} weight="700" style={styles.sign}>
        {sign}
      </Text>
      <Text style={styles.text}>
        {markChangedWords(text, counterpart).map((run, index) =>
          run.isChanged ? (
            <Text key={index} style={[styles.changedWords, background]}>
              {run.text}
            </Text>
          ) : (
            run.text
          ),
        )}
      </Text>
    </View>
  );
}

function ComparisonLineView({ row }: Props): ReactElement {
  const { t } = useTranslation('history');
  switch (row.kind) {
    case 'scene':
      return (
        <Text
          role="heading"
          variant="footnote"
          weight="700"
          style={styles.scene}
        >
          {row.title ?? t('beforeFirstScene')}
        </Text>
      );
    case 'gap':
      return (
        <Text aria-hidden color="mutedText" align="center">
          ···
        </Text>
      );
    case 'unchanged':
      return (
        <View style={styles.line}>
          <View style={styles.sign} />
          <Text color="mutedText" style={styles.text}>
            {row.text}
          </Text>
        </View>
      );
    default:
      return <ChangedLine {...row} kind={row.kind} />;
  }
}

export const ComparisonLine = memo(ComparisonLineView);

const styles = StyleSheet.create({
  scene: {
    paddingHorizontal: space.lg,
    paddingTop: space.lg,
    paddingBottom: space.xs,
  },
  line: {
    flexDirection: 'row',
    paddingHorizontal: space.lg,
    paddingVertical: 2,
  },
  sign: { minWidth: space.xl },
  text: { flex: 1, fontFamily: scriptFonts.regular },
  changedWords: { fontFamily: scriptFonts.bold },
});
