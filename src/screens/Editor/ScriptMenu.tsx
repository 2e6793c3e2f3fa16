import { useNavigation } from '@react-navigation/native';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Accessibility from 'lucide-react-native/icons/accessibility';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileText from 'lucide-react-native/icons/file-text';
import History from 'lucide-react-native/icons/history';
import Languages from 'lucide-react-native/icons/languages';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPen from 'lucide-react-native/icons/user-pen';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, MenuSheet, type MenuItem } from '../../components/ui';
import { useEditor } from '../../editor/EditorContext';
import type { ScriptDocument } from '../../storage/types';
import { RenameScriptSheet } from '../Library/RenameScriptSheet';
import { PlainTextSheet } from './PlainTextSheet';
import { RenameCharacterSheet } from './rename/RenameCharacterSheet';

type SheetName = 'menu' | 'renameCharacter' | 'renameScript' | 'plainText';

interface Props {
  document: ScriptDocument;
  title: string;
}

/** The header's overflow button, with the sheets that it opens. */
export function ScriptMenu({ document, title }: Props): ReactElement {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const editor = useEditor();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const { scriptId } = document;
  const closeSheet = () => setOpenSheet(null);

  const items: MenuItem[] = [
    {
      label: t('menu.titlePage'),
      icon: FileText,
      onPress: () => navigation.navigate('TitlePage', { scriptId }),
    },
    {
      label: t('menu.statistics'),
      icon: ChartColumn,
      onPress: () => navigation.navigate('Statistics', { scriptId }),
    },
    {
      label: t('menu.history'),
      icon: History,
      onPress: () => navigation.navigate('History', { scriptId }),
    },
    {
      label: t('menu.renameCharacter'),
      icon: UserPen,
      onPress: () => setOpenSheet('renameCharacter'),
    },
    {
      label: t('menu.renameScript'),
      icon: Pencil,
      onPress: () => setOpenSheet('renameScript'),
    },
    {
      label: t('menu.appearance'),
      icon: ALargeSmall,
      onPress: () => navigation.navigate('Appearance'),
    },
    {
      label: t('menu.languages'),
      icon: Languages,
      onPress: () => navigation.navigate('Languages'),
    },
    {
      label: t('menu.plainText'),
      description: t('menu.plainTextDescription'),
      icon: Accessibility,
      onPress: () => setOpenSheet('plainText'),
    },
  ];

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t('header.menu')}
        onPress={() => {
          editor.blur();
          setOpenSheet('menu');
        }}
      />
      <MenuSheet
        title={title}
        items={items}
        isVisible={openSheet === 'menu'}
        onClose={closeSheet}
      />
      <RenameCharacterSheet
        document={document}
        isVisible={openSheet === 'renameCharacter'}
        onClose={closeSheet}
      />
      <RenameScriptSheet
        script={{ id: scriptId, title }}
        isVisible={openSheet === 'renameScript'}
        onClose={closeSheet}
      />
      <PlainTextSheet
        document={document}
        isVisible={openSheet === 'plainText'}
        onClose={closeSheet}
      />
    </>
  );
}
