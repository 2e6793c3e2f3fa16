import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { groupIntoColumns } from '../../../beats/cardLayout';
import { type Direction, stepBeat } from '../../../beats/stepBeat';
import { Button, IconButton, Sheet, Text } from '../../../components/ui';
import { cornerRadius, space, useTheme } from '../../../theme';
import { useBoardSession } from '../BoardSession';
import type { BeatSheetProps } from './types';

const BUTTONS = [
  { direction: 'left', icon: ArrowLeft },
  { direction: 'up', icon: ArrowUp },
  { direction: 'down', icon: ArrowDown },
  { direction: 'right', icon: ArrowRight },
] as const;

/** Moves a card without dragging. */
export function MoveSheet({
  beat,
  ...sheetProps
}: BeatSheetProps): ReactElement {
  const { t } = useTranslation(['beats', 'common']);
  const { colors } = useTheme();
  const { board, camera } = useBoardSession();

  function describePosition(): string {
    const columns = groupIntoColumns(board.listBeats());
    const column = columns.find(beats =>
      beats.some(({ id }) => id === beat.id),
    );
    return column
      ? t('move.position', {
          column: columns.indexOf(column) + 1,
          columnCount: columns.length,
          row: column.findIndex(({ id }) => id === beat.id) + 1,
          rowCount: column.length,
        })
      : '';
  }

  function moveBeat(direction: Direction): void {
    board.moveBeats(stepBeat(board.listBeats(), beat, direction));
    camera.revealBeat(beat.id);
    AccessibilityInfo.announceForAccessibility(describePosition());
  }

  return (
    <Sheet
      {...sheetProps}
      title={t('move.title', { title: beat.title })}
      footer={<Button label={t('common:done')} onPress={sheetProps.onClose} />}
    >
      <Text color="mutedText">{describePosition()}</Text>
      <View style={styles.buttons}>
        {BUTTONS.map(({ direction, icon }) => (
          <IconButton
            key={direction}
            icon={icon}
            label={t(`move.${direction}`)}
            style={[styles.button, { backgroundColor: colors.field }]}
            onPress={() => moveBeat(direction)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flexGrow: 1, height: 56, borderRadius: cornerRadius.md },
});
