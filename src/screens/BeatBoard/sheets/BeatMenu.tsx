import Link from 'lucide-react-native/icons/link';
import Move from 'lucide-react-native/icons/move';
import PenLine from 'lucide-react-native/icons/pen-line';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../../components/ui';
import { useBoardSession } from '../BoardSession';
import { useBeatActions } from '../useBeatActions';
import type { BeatSheetProps } from './types';

const LINK_LABELS = {
  linked: 'actions.changeLink',
  unlinked: 'actions.link',
  broken: 'actions.relink',
} as const;

export function BeatMenu({
  beat,
  ...sheetProps
}: BeatSheetProps): ReactElement {
  const { t } = useTranslation('beats');
  const { headings, interaction } = useBoardSession();
  const { openSheet } = interaction.getState();
  const { openBeat, deleteBeat } = useBeatActions();

  return (
    <MenuSheet
      {...sheetProps}
      title={beat.title}
      items={[
        {
          label: t('actions.open'),
          icon: PenLine,
          onPress: () => openBeat(beat),
        },
        {
          label: t('actions.edit'),
          icon: SquarePen,
          onPress: () => openSheet('form', beat),
        },
        {
          label: t(LINK_LABELS[headings.resolveLink(beat).status]),
          icon: Link,
          onPress: () => openSheet('link', beat),
        },
        {
          label: t('actions.move'),
          icon: Move,
          onPress: () => openSheet('move', beat),
        },
        {
          label: t('actions.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: () => deleteBeat(beat),
        },
      ]}
    />
  );
}
