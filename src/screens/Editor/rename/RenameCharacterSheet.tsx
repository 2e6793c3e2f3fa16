import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet, Spinner } from '../../../components/ui';
import { CompletionIndex } from '../../../fountain';
import type { ScriptDocument } from '../../../storage/types';
import { useFountainDocument } from '../../../tools/useFountainDocument';
import { CharacterList } from './CharacterList';
import { RenameForm } from './RenameForm';

interface Props {
  document: ScriptDocument;
  isVisible: boolean;
  onClose(): void;
}

interface ContentProps extends Omit<Props, 'isVisible'> {
  name: string | null;
  onChangeName(name: string | null): void;
}

function SheetContent({
  document,
  name,
  onChangeName,
  onClose,
}: ContentProps): ReactElement {
  const parsed = useFountainDocument(document);
  const index = useMemo(
    () => parsed && CompletionIndex.build(parsed),
    [parsed],
  );

  if (!index) {
    return <Spinner />;
  }
  if (name === null) {
    return <CharacterList index={index} onSelect={onChangeName} />;
  }
  return (
    <RenameForm
      document={document}
      index={index}
      oldName={name}
      onBack={() => onChangeName(null)}
      onRenamed={onClose}
    />
  );
}

export function RenameCharacterSheet({
  document,
  isVisible,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation('tools');
  const [name, setName] = useState<string | null>(null);

  return (
    <Sheet
      title={
        name === null ? t('rename.title') : t('rename.titleWithName', { name })
      }
      icon={UserRoundPen}
      isVisible={isVisible}
      isScrollable={name !== null}
      onClose={onClose}
      onHidden={() => setName(null)}
    >
      <SheetContent
        document={document}
        name={name}
        onChangeName={setName}
        onClose={onClose}
      />
    </Sheet>
  );
}
