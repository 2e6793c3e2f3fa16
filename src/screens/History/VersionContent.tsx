import type { Text as ScriptText } from '@codemirror/state';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { SegmentedControl, StateMessage, Text } from '../../components/ui';
import { scriptFonts, space } from '../../theme';
import { compareVersions } from './compareVersions';
import { ComparisonLine } from './ComparisonLine';

const INITIAL_ROW_COUNT = 30;
const WINDOW_SIZE = 7;

interface Props {
  versionText: string;
  currentText: ScriptText;
}

function ChangeList({ versionText, currentText }: Props): ReactElement {
  const { t } = useTranslation('history');
  const { rows, removedLineCount, addedLineCount } = useMemo(
    () => compareVersions(versionText, currentText),
    [versionText, currentText],
  );

  if (rows.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.message}>
        <StateMessage
          icon={CircleCheck}
          title={t('identical.title')}
          message={t('identical.message')}
        />
      </ScrollView>
    );
  }
  return (
    <FlatList
      data={rows}
      renderItem={({ item }) => <ComparisonLine row={item} />}
      keyExtractor={(_, index) => String(index)}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      ListHeaderComponent={
        <View style={styles.totals}>
          <Text variant="footnote" color="mutedText">
            {t('sinceVersion')}
          </Text>
          <Text variant="footnote" weight="600" color="success">
            {t('addedLines', { count: addedLineCount })}
          </Text>
          <Text variant="footnote" weight="600" color="danger">
            {t('removedLines', { count: removedLineCount })}
          </Text>
        </View>
      }
    />
  );
}

function FullText({ versionText }: Pick<Props, 'versionText'>): ReactElement {
  const { t } = useTranslation('history');
  const lines = useMemo(
    () => (versionText === '' ? [] : versionText.split('\n')),
    [versionText],
  );

  return (
    <FlatList
      data={lines}
      renderItem={({ item }) => (
        <Text style={styles.line}>{item === '' ? ' ' : item}</Text>
      )}
      keyExtractor={(_, index) => String(index)}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      ListEmptyComponent={
        <Text color="mutedText" align="center">
          {t('blank')}
        </Text>
      }
    />
  );
}

export function VersionContent(props: Props): ReactElement {
  const { t } = useTranslation('history');
  const [view, setView] = useState<'changes' | 'fullText'>('changes');

  return (
    <>
      <SegmentedControl<typeof view>
        label={t('view')}
        options={[
          { value: 'changes', label: t('changes') },
          { value: 'fullText', label: t('fullText') },
        ]}
        value={view}
        onChange={setView}
        style={styles.views}
      />
      {view === 'changes' ? <ChangeList {...props} /> : <FullText {...props} />}
    </>
  );
}

const styles = StyleSheet.create({
  views: { marginHorizontal: space.lg, marginBottom: space.md },
  message: { flexGrow: 1 },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
  },
  line: {
    paddingHorizontal: space.lg,
    fontFamily: scriptFonts.regular,
  },
});
