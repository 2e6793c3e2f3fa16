import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { Beat } from '../../beats/beat';
import type { UndoStep } from '../../beats/Board';
import type { Heading } from '../../beats/HeadingIndex';
import { useShowToast } from '../../components/toast';
import type { ScreenProps } from '../../navigation/routes';
import { useBoardSession } from './BoardSession';

interface BeatActions {
  openHeading(heading: Heading): void;
  /** Opens the card's heading, or the sheet that gives it one. */
  openBeat(beat: Beat): void;
  deleteBeat(beat: Beat): void;
  undoStep(step: UndoStep): void;
}

export function useBeatActions(): BeatActions {
  const { t } = useTranslation(['beats', 'common']);
  const navigation = useNavigation<ScreenProps<'BeatBoard'>['navigation']>();
  const showToast = useShowToast();
  const { board, camera, document, headings, interaction } = useBoardSession();

  function openHeading({ item }: Heading): void {
    const { scriptId } = document;
    navigation.popTo('Editor', { scriptId, offset: item.from });
  }

  function openBeat(beat: Beat): void {
    const link = headings.resolveLink(beat);
    if (link.status === 'linked') {
      openHeading(link.heading);
    } else {
      const sheetName = link.status === 'broken' ? 'link' : 'append';
      interaction.getState().openSheet(sheetName, beat);
    }
  }

  function undoStep(step: UndoStep): void {
    board.undoStep(step);
    camera.revealBeat(step.previousValues[0].id);
    AccessibilityInfo.announceForAccessibility(t(`undone.${step.type}`));
  }

  function deleteBeat({ id, title }: Beat): void {
    const step = board.deleteBeat(id);
    showToast({
      message: t('actions.deleted', { title }),
      action: { label: t('common:undo'), onPress: () => undoStep(step) },
    });
  }

  return { openHeading, openBeat, deleteBeat, undoStep };
}
