import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStorage } from '../../storage/StorageProvider';
import type { ScriptMetadata } from '../../storage/types';
import { TitleSheet } from './TitleSheet';

interface Props {
  script: Pick<ScriptMetadata, 'id' | 'title'>;
  isVisible: boolean;
  onClose(): void;
}

export function RenameScriptSheet({
  script,
  isVisible,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation('library');
  const storage = useStorage();
  return (
    <TitleSheet
      key={script.id}
      heading={t('renameTitle')}
      label={t('titleLabel')}
      emptyMessage={t('titleEmpty')}
      initialValue={script.title}
      isVisible={isVisible}
      onSubmit={title => storage.renameScript(script.id, title)}
      onClose={onClose}
    />
  );
}
