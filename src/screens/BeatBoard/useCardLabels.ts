import { useTranslation } from 'react-i18next';
import type { Beat } from '../../beats/beat';
import type { Link } from '../../beats/HeadingIndex';
import { getSceneLabel } from '../../fountain';
import { useBoardSession } from './BoardSession';

export interface CardLabels {
  link: Link;
  /** The kind, with the number of a linked scene. */
  kind: string;
  page: string | null;
  accessibilityLabel: string;
}

export function useCardLabels(beat: Beat): CardLabels {
  const { t } = useTranslation('beats');
  const { headings, pageMap } = useBoardSession();
  const link = headings.resolveLink(beat);
  const item = link.status === 'linked' ? link.heading.item : null;
  const number = item && pageMap?.getPageNumber(item.from);
  const kind =
    item?.kind === 'scene'
      ? t('card.numberedScene', { number: getSceneLabel(item) })
      : t(`kinds.${beat.kind}`);
  const linkDescription =
    link.status === 'linked'
      ? t('card.linkedTo', { heading: link.heading.item.title })
      : t(`card.${link.status}`);

  return {
    link,
    kind,
    page: number ? t('card.shortPage', { number }) : null,
    accessibilityLabel: [
      kind,
      beat.title,
      linkDescription,
      number && t('card.page', { number }),
      beat.note,
    ]
      .filter(Boolean)
      .join(', '),
  };
}
