import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../components/toast';
import { ConfirmDialog, MenuSheet } from '../../components/ui';
import { DELETED_RETENTION_DAYS, fitTitle } from '../../storage/limits';
import { useStorage } from '../../storage/StorageProvider';
import type { ScriptMetadata } from '../../storage/types';
import { RenameScriptSheet } from './RenameScriptSheet';
import { findUnusedTitle } from './selectScripts';

interface Props {
  script: ScriptMetadata;
  isMenuVisible: boolean;
  onCloseMenu(): void;
}

/** The menu of one script, and the sheet and dialog that it leads to. */
export function ScriptActions({
  script,
  isMenuVisible,
  onCloseMenu,
}: Props): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const navigation = useNavigation();
  const storage = useStorage();
  const showToast = useShowToast();
  const [overlay, setOverlay] = useState<'rename' | 'delete' | null>(null);
  const { id: scriptId, title } = script;

  function duplicateScript(): void {
    const copyTitle = findUnusedTitle(storage.listScripts(), number =>
      fitTitle(title, shortenedTitle =>
        t(number === 1 ? 'copyTitle' : 'numberedCopyTitle', {
          title: shortenedTitle,
          number,
        }),
      ),
    );
    storage
      .duplicateScript(scriptId, copyTitle)
      .catch(() =>
        showToast({ tone: 'error', message: t('duplicateFailed', { title }) }),
      );
  }

  function deleteScript(): void {
    setOverlay(null);
    storage.deleteScript(scriptId);
    showToast({
      message: t('deletion.done'),
      action: {
        label: t('common:undo'),
        onPress: () => storage.restoreScript(scriptId),
      },
    });
  }

  return (
    <>
      <MenuSheet
        title={title}
        isVisible={isMenuVisible}
        onClose={onCloseMenu}
        items={[
          {
            label: t('rename'),
            icon: Pencil,
            onPress: () => setOverlay('rename'),
          },
          { label: t('duplicate'), icon: Copy, onPress: duplicateScript },
          {
            label: t('export'),
            icon: Share,
            onPress: () => navigation.navigate('Export', { scriptId }),
          },
          {
            label: t('history'),
            icon: History,
            onPress: () => navigation.navigate('History', { scriptId }),
          },
          {
            label: t('common:delete'),
            icon: Trash,
            isDestructive: true,
            onPress: () => setOverlay('delete'),
          },
        ]}
      />
      <RenameScriptSheet
        script={script}
        isVisible={overlay === 'rename'}
        onClose={() => setOverlay(null)}
      />
      <ConfirmDialog
        title={t('deletion.title', { title })}
        message={t('deletion.message', { days: DELETED_RETENTION_DAYS })}
        confirmLabel={t('common:delete')}
        isDestructive
        isVisible={overlay === 'delete'}
        onConfirm={deleteScript}
        onClose={() => setOverlay(null)}
      />
    </>
  );
}
