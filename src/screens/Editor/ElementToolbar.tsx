import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Parentheses from 'lucide-react-native/icons/parentheses';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useEditor, useEditorState } from '../../editor/EditorContext';
import { ToolButton } from './ToolButton';

const ELEMENTS = [
  { element: 'sceneHeading', icon: Clapperboard },
  { element: 'action', icon: TextAlignStart },
  { element: 'character', icon: User },
  { element: 'dialogue', icon: MessageSquare },
  { element: 'parenthetical', icon: Parentheses },
] as const;

interface Props {
  isMoreOpen: boolean;
  onMoreOpenChange(isOpen: boolean): void;
}

export function ElementToolbar({
  isMoreOpen,
  onMoreOpenChange,
}: Props): ReactElement {
  const { t } = useTranslation('editor');
  const editor = useEditor();
  const currentElement = useEditorState(state => state.element);
  const isOtherElement = ELEMENTS.every(
    ({ element }) => element !== currentElement,
  );

  return (
    <ScrollView
      horizontal
      role="toolbar"
      aria-label={t('toolbar.label')}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {ELEMENTS.map(({ element, icon }) => (
        <ToolButton
          key={element}
          icon={icon}
          label={t(`toolbar.${element}`)}
          accessibilityLabel={
            element === 'sceneHeading'
              ? t('toolbar.sceneHeadingFull')
              : undefined
          }
          isSelected={element === currentElement}
          onPress={() => {
            onMoreOpenChange(false);
            editor.runCommand({ name: 'setElement', element });
          }}
        />
      ))}
      <ToolButton
        icon={Ellipsis}
        label={t('toolbar.more')}
        isSelected={isMoreOpen || isOtherElement}
        onPress={() => {
          onMoreOpenChange(!isMoreOpen);
          editor.focus();
        }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, paddingHorizontal: 6, paddingBottom: 2 },
});
