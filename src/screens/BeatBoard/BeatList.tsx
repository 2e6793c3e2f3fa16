import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Beat } from '../../beats/beat';
import { groupIntoColumns } from '../../beats/cardLayout';
import { GroupTitle, Touchable } from '../../components/ui';
import { MAX_CONTENT_WIDTH, space } from '../../theme';
import { useBeats, useBoardSession } from './BoardSession';
import { CONTROLS_HEIGHT } from './canvas/useCamera';
import { CardFace } from './CardFace';
import { useCardLabels } from './useCardLabels';

interface RowProps {
  beat: Beat;
  /** Set for the first card of a column. */
  columnNumber: number | null;
}

function BeatRow({ beat, columnNumber }: RowProps): ReactElement {
  const { t } = useTranslation('beats');
  const { openSheet } = useBoardSession().interaction.getState();
  const labels = useCardLabels(beat);

  return (
    <View style={styles.row}>
      {columnNumber !== null && (
        <View style={styles.title}>
          <GroupTitle title={t('card.column', { number: columnNumber })} />
        </View>
      )}
      <Touchable
        testID="beat-row"
        aria-label={labels.accessibilityLabel}
        onPress={() => openSheet('menu', beat)}
      >
        <CardFace beat={beat} labels={labels} />
      </Touchable>
    </View>
  );
}

/** Every card in reading order, at the system's text size, without gestures. */
export function BeatList(): ReactElement {
  const insets = useSafeAreaInsets();
  const beats = useBeats();
  const rows = useMemo(
    () =>
      groupIntoColumns(beats).flatMap((column, columnIndex) =>
        column.map((beat, rowIndex) => ({
          beat,
          columnNumber: rowIndex === 0 ? columnIndex + 1 : null,
        })),
      ),
    [beats],
  );

  return (
    <FlashList
      data={rows}
      keyExtractor={row => row.beat.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: insets.bottom + CONTROLS_HEIGHT }}
      renderItem={({ item }) => <BeatRow {...item} />}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
  },
  title: { paddingTop: space.md },
});
