import { useTranslation } from 'react-i18next';
import { generateBeats } from '../../beats/generateBeats';
import { useShowToast } from '../../components/toast';
import { useBoardSession } from './BoardSession';

/** Returns the "Cards from script" action. */
export function useGenerateBeats(): () => void {
  const { t } = useTranslation(['beats', 'common']);
  const showToast = useShowToast();
  const { board, camera, headings } = useBoardSession();

  return () => {
    const previousBeats = board.listBeats();
    const { addedBeats, linkedBeats } = generateBeats(headings, previousBeats);
    board.putBeats([...addedBeats, ...linkedBeats]);

    if (addedBeats.length > 0) {
      camera.showBeatAtOrigin(addedBeats[0]);
      showToast({
        tone: 'success',
        message: t('generate.added', { count: addedBeats.length }),
        action: {
          label: t('common:undo'),
          onPress: () => {
            board.discardBeats(addedBeats);
            camera.fitContent();
          },
        },
      });
    } else if (linkedBeats.length > 0) {
      const message = t('generate.linked', { count: linkedBeats.length });
      showToast({ tone: 'success', message });
    } else {
      const hasHeadings = headings.headings.length > 0;
      showToast({
        message: t(hasHeadings ? 'generate.complete' : 'generate.noHeadings'),
      });
    }
  };
}
