import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShowToast } from '../../components/toast';
import { Button, Screen, Spinner, StateMessage } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { useScript } from '../../storage/hooks';
import { useSyncEngine } from '../../sync/hooks';
import type { Conflict } from '../../sync/TrackedScript';
import type { Resolution } from '../../sync/types';
import { ConflictChoice } from './ConflictChoice';

export function ConflictScreen({
  navigation,
  route,
}: ScreenProps<'Conflict'>): ReactElement {
  const { scriptId } = route.params;
  const { t } = useTranslation('sync');
  const showToast = useShowToast();
  const engine = useSyncEngine();
  const script = useScript(scriptId);
  const conflicts = useStore(engine.store, state => state.conflicts);
  // Stays on screen while the choice is being sent.
  const [chosenConflict, setChosenConflict] = useState<Conflict>();
  const conflict = chosenConflict ?? conflicts?.[scriptId];

  useEffect(() => engine.refreshConflict(scriptId), [engine, scriptId]);

  // Returns to the editor when it is underneath, and otherwise replaces this screen.
  const openScript = () => navigation.popTo('Editor', { scriptId });

  async function keepSide(shown: Conflict, side: Resolution): Promise<void> {
    setChosenConflict({ ...shown, resolution: side });
    engine.resolveConflict(scriptId, side);
    await engine.waitUntilIdle();
    if (engine.store.getState().conflicts?.[scriptId]) {
      setChosenConflict(undefined);
      return;
    }
    const message = t('conflict.copySaved', { title: shown.copyTitle });
    showToast({ tone: 'success', message });
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function renderContent(): ReactElement {
    if (conflicts === null) {
      return <Spinner />;
    }
    if (script && conflict && (chosenConflict || !conflict.resolution)) {
      return (
        <ConflictChoice
          conflict={conflict}
          localUpdatedAt={script.updatedAt}
          onKeep={side => keepSide(conflict, side)}
          onOpenScript={openScript}
        />
      );
    }
    const state = conflict ? 'pending' : 'none';
    return (
      <StateMessage
        icon={conflict ? CloudUpload : CloudCheck}
        title={t(`conflict.${state}.title`)}
        message={t(`conflict.${state}.message`)}
      >
        {script && (
          <Button label={t('conflict.openScript')} onPress={openScript} />
        )}
      </StateMessage>
    );
  }

  return <Screen title={t('conflict.title')}>{renderContent()}</Screen>;
}
