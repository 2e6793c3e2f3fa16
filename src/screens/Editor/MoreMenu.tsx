import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import Bold from 'lucide-react-native/icons/bold';
import Columns2 from 'lucide-react-native/icons/columns-2';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import FileText from 'lucide-react-native/icons/file-text';
import Hash from 'lucide-react-native/icons/hash';
import Heading from 'lucide-react-native/icons/heading';
import Italic from 'lucide-react-native/icons/italic';
import Music from 'lucide-react-native/icons/music';
import SeparatorHorizontal from 'lucide-react-native/icons/separator-horizontal';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Strikethrough from 'lucide-react-native/icons/strikethrough';
import TextAlignCenter from 'lucide-react-native/icons/text-align-center';
import TextQuote from 'lucide-react-native/icons/text-quote';
import Underline from 'lucide-react-native/icons/underline';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import type { Icon } from '../../components/ui';
import { useEditor, useEditorState } from '../../editor/EditorContext';
import type {
  EditorCommand,
  InlineMarkup,
  SwitchableElement,
} from '../../editor/protocol';
import type { editor as strings } from '../../i18n/en/editor';
import { useTheme } from '../../theme';
import { ToolButton } from './ToolButton';

type LabelKey = keyof typeof strings.more;

interface Item {
  labelKey: LabelKey;
  fullLabelKey?: LabelKey;
  icon: Icon;
  command: EditorCommand;
}

function createElementItem(
  element: SwitchableElement & LabelKey,
  icon: Icon,
): Item {
  return { labelKey: element, icon, command: { name: 'setElement', element } };
}

function createMarkupItem(markup: InlineMarkup, icon: Icon): Item {
  return { labelKey: markup, icon, command: { name: 'toggleMarkup', markup } };
}

const ITEMS: readonly Item[] = [
  createElementItem('transition', ArrowRightToLine),
  createElementItem('centered', TextAlignCenter),
  createElementItem('lyric', Music),
  {
    labelKey: 'dualDialogue',
    fullLabelKey: 'dualDialogueFull',
    icon: Columns2,
    command: { name: 'toggleDualDialogue' },
  },
  {
    labelKey: 'sceneNumber',
    fullLabelKey: 'sceneNumberFull',
    icon: Hash,
    command: { name: 'toggleSceneNumber' },
  },
  createMarkupItem('bold', Bold),
  createMarkupItem('italic', Italic),
  createMarkupItem('underline', Underline),
  {
    labelKey: 'lineBreak',
    icon: CornerDownLeft,
    command: { name: 'insertLineBreak' },
  },
  {
    labelKey: 'pageBreak',
    icon: SeparatorHorizontal,
    command: { name: 'insertPageBreak' },
  },
  createElementItem('section', Heading),
  createElementItem('synopsis', TextQuote),
  createMarkupItem('note', StickyNote),
  createMarkupItem('boneyard', Strikethrough),
];

/** The share of the window's height above which the menu scrolls. */
const MAX_HEIGHT_RATIO = 0.22;

interface Props {
  onOpenTitlePage(): void;
  onClose(): void;
}

/** A panel, not a sheet: the keyboard stays open and the selection visible. */
export function MoreMenu({ onOpenTitlePage, onClose }: Props): ReactElement {
  const { t } = useTranslation('editor');
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const editor = useEditor();
  const currentElement = useEditorState(state => state.element);

  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      style={[
        styles.menu,
        { maxHeight: height * MAX_HEIGHT_RATIO, borderColor: colors.divider },
      ]}
      contentContainerStyle={styles.grid}
    >
      {ITEMS.map(({ labelKey, fullLabelKey = labelKey, icon, command }) => (
        <ToolButton
          key={labelKey}
          icon={icon}
          label={t(`more.${labelKey}`)}
          accessibilityLabel={t(`more.${fullLabelKey}`)}
          isSelected={labelKey === currentElement}
          onPress={() => {
            editor.runCommand(command);
            onClose();
          }}
          style={styles.item}
        />
      ))}
      <ToolButton
        icon={FileText}
        label={t('more.titlePage')}
        onPress={onOpenTitlePage}
        style={styles.item}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  menu: { borderBottomWidth: StyleSheet.hairlineWidth },
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: 6 },
  item: { flexBasis: '20%', flexGrow: 0, paddingHorizontal: 0 },
});
