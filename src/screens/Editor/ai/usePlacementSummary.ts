import { useTranslation } from 'react-i18next';
import { useAssistant, useAssistantState } from '../../../ai/AssistantProvider';
import { findSpeech } from '../../../ai/placement';
import { MAX_PASSAGE_LENGTH, countCodePoints } from '../../../ai/types';
import { usePageMap } from '../../../pages/usePageMap';
import type { ScriptDocument } from '../../../storage/types';

interface PlacementSummary {
  /** Such as "After MEERA's line · page 11". */
  position: string;
  /** Why the selected mode cannot run at the cursor. */
  problem: string | null;
}

export function usePlacementSummary(
  document: ScriptDocument,
): PlacementSummary {
  const { t } = useTranslation('ai');
  const assistant = useAssistant();
  const mode = useAssistantState(state => state.mode);
  const pageMap = usePageMap(document);

  const placement = assistant.getPlacement(mode);
  if (!placement) {
    return { position: t('position.none'), problem: t('nothingToRewrite') };
  }
  const { offset, target } = placement;
  const parsed = assistant.getParsedScript();
  const speech = findSpeech(parsed, offset);

  let position: string = t(target ? 'position.selection' : 'position.cursor');
  if (
    speech &&
    target?.from === speech.body.from &&
    target.to === speech.body.to
  ) {
    position = t('position.speech', { speaker: speech.speaker });
  } else if (
    speech &&
    !target &&
    speech.body.from < speech.body.to &&
    speech.body.to <= offset
  ) {
    position = t('position.afterSpeech', { speaker: speech.speaker });
  }
  const passage = target ? parsed.text.sliceString(target.from, target.to) : '';

  return {
    position: pageMap
      ? t('position.onPage', {
          position,
          pageNumber: pageMap.getPageNumber(offset),
        })
      : position,
    problem:
      countCodePoints(passage) > MAX_PASSAGE_LENGTH
        ? t('passageTooLong', { limit: MAX_PASSAGE_LENGTH })
        : null,
  };
}
