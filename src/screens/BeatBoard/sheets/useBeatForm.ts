import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type Beat,
  BEAT_COLORS,
  type BeatContent,
  beatContentSchema,
  type BeatKind,
  listChangedGroups,
  MAX_BEAT_TITLE_LENGTH,
  MAX_NOTE_LENGTH,
  NO_ANCHOR,
  pickFields,
} from '../../../beats/beat';
import {
  findFreePosition,
  getCardHeight,
  getCardRect,
} from '../../../beats/cardLayout';
import { getHeadingKind } from '../../../beats/HeadingIndex';
import { useBoardSession } from '../BoardSession';

interface BeatForm {
  draft: BeatContent;
  isDirty: boolean;
  titleError: string | null;
  noteError: string | null;
  updateDraft(fields: Partial<BeatContent>): void;
  setKind(kind: BeatKind): void;
  /** Returns false, and changes nothing, when the draft is invalid. */
  saveDraft(): boolean;
}

function createContent(kind: BeatKind): BeatContent {
  return { kind, title: '', note: '', color: BEAT_COLORS.green, ...NO_ANCHOR };
}

/** `beat` is the card to edit, or null for a new card. */
export function useBeatForm(beat: Beat | null): BeatForm {
  const { t } = useTranslation('beats');
  const { board, camera, interaction } = useBoardSession();
  const [initialContent] = useState<BeatContent>(
    () => beat ?? createContent(board.listBeats().length > 0 ? 'scene' : 'act'),
  );
  const [draft, setDraft] = useState(initialContent);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { data: content, error } = beatContentSchema.safeParse(draft);

  function hasIssue(message: string): boolean {
    return error?.issues.some(issue => issue.message === message) ?? false;
  }

  function getTitleError(): string | null {
    if (hasIssue('titleTooLong')) {
      return t('form.titleTooLong', { max: MAX_BEAT_TITLE_LENGTH });
    }
    return isSubmitted && hasIssue('titleEmpty') ? t('form.titleEmpty') : null;
  }

  function updateDraft(fields: Partial<BeatContent>): void {
    setDraft(current => ({ ...current, ...fields }));
  }

  /** A scene's link does not carry over to an act or a chapter, nor back. */
  function setKind(kind: BeatKind): void {
    const isLinkValid = getHeadingKind(kind) === getHeadingKind(draft.kind);
    updateDraft(isLinkValid ? { kind } : { kind, ...NO_ANCHOR });
  }

  function addBeat(newContent: BeatContent): void {
    const position = findFreePosition(
      board.listBeats().map(getCardRect),
      camera.getVisibleRect(),
      getCardHeight(newContent),
    );
    interaction.getState().selectBeat(board.addBeat(newContent, position).id);
  }

  function saveDraft(): boolean {
    setIsSubmitted(true);
    if (content && beat) {
      // Untouched fields are not written: another device may have changed them.
      const groups = listChangedGroups(initialContent, content);
      board.updateBeat(beat.id, pickFields(content, groups));
    } else if (content) {
      addBeat(content);
    }
    return content !== undefined;
  }

  return {
    draft,
    isDirty: listChangedGroups(initialContent, draft).length > 0,
    titleError: getTitleError(),
    noteError: hasIssue('noteTooLong')
      ? t('form.noteTooLong', { max: MAX_NOTE_LENGTH })
      : null,
    updateDraft,
    setKind,
    saveDraft,
  };
}
