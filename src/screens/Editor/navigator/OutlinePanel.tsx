import { FlashList } from '@shopify/flash-list';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet } from 'react-native';
import {
  Button,
  Divider,
  SearchField,
  StateMessage,
} from '../../../components/ui';
import { useEditor, useEditorState } from '../../../editor/EditorContext';
import {
  filterOutline,
  findOutlineIndex,
  getOutline,
  getScenes,
  type FountainDocument,
  type OutlineItem,
  type OutlineScene,
} from '../../../fountain';
import { usePageMap } from '../../../pages/usePageMap';
import type { ScriptDocument } from '../../../storage/types';
import { space } from '../../../theme';
import { CharacterFilter } from './CharacterFilter';
import { NavigatorFooter } from './NavigatorFooter';
import { OutlineRow, type RowAction } from './OutlineRow';
import { useMoveScene } from './useMoveScene';

interface Props {
  document: ScriptDocument;
  parsed: FountainDocument;
  onClose(): void;
}

/** The rows shown above the current scene when the drawer opens. */
const LEADING_ROW_COUNT = 3;

export function OutlinePanel({
  document,
  parsed,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation('tools');
  const editor = useEditor();
  const pageMap = usePageMap(document);
  const outline = useMemo(() => getOutline(parsed), [parsed]);
  const currentIndex = useEditorState(state =>
    findOutlineIndex(outline, state.selection.head),
  );
  const moveScene = useMoveScene(document, parsed, outline);
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDeferredValue(typedQuery);
  const [characterKey, setCharacterKey] = useState<string | null>(null);
  const items = useMemo(
    () => filterOutline(outline, { query, characterKey }),
    [outline, query, characterKey],
  );
  const [chosenScene, setChosenScene] = useState<OutlineScene | null>(null);
  // Any edit replaces the outline's items, and so ends a move.
  const movingScene =
    chosenScene && outline.includes(chosenScene) ? chosenScene : null;

  function startMove(scene: OutlineScene): void {
    setChosenScene(scene);
    AccessibilityInfo.announceForAccessibility(t('navigator.moveHint'));
  }

  function pressItem(item: OutlineItem): void {
    if (!movingScene) {
      editor.scrollToOffset(item.from);
      onClose();
      return;
    }
    setChosenScene(null);
    if (item !== movingScene) {
      moveScene(movingScene, item);
    }
  }

  function getMoveActions(scene: OutlineScene): RowAction[] {
    const index = outline.indexOf(scene);
    const targets = {
      moveUp: outline[index - 1],
      moveDown: outline[index + 1],
    };
    return (['moveUp', 'moveDown'] as const)
      .filter(name => targets[name] !== undefined)
      .map(name => ({
        name,
        label: t(`navigator.${name}`),
        run: () => moveScene(scene, targets[name]),
      }));
  }

  function getPlacement(item: OutlineItem): 'before' | 'after' | null {
    if (!movingScene || item === movingScene) {
      return null;
    }
    return item.from < movingScene.from ? 'before' : 'after';
  }

  function renderRow(item: OutlineItem): ReactElement {
    const canMove = item.kind === 'scene' && !movingScene && outline.length > 1;
    return (
      <OutlineRow
        item={item}
        pageNumber={pageMap?.getPageNumber(item.from)}
        isHighlighted={item === (movingScene ?? outline[currentIndex])}
        placement={getPlacement(item)}
        actions={canMove ? getMoveActions(item) : []}
        onPress={() => pressItem(item)}
        onStartMove={canMove ? () => startMove(item) : undefined}
      />
    );
  }

  function clearFilters(): void {
    setTypedQuery('');
    setCharacterKey(null);
  }

  if (outline.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.message}>
        <StateMessage
          icon={Clapperboard}
          title={t('navigator.emptyTitle')}
          message={t('navigator.emptyMessage')}
        />
      </ScrollView>
    );
  }
  const initialIndex = items === outline ? currentIndex - LEADING_ROW_COUNT : 0;
  return (
    <>
      <SearchField
        label={t('navigator.filter')}
        value={typedQuery}
        onChangeText={setTypedQuery}
        style={styles.search}
      />
      <CharacterFilter
        outline={outline}
        selectedKey={characterKey}
        onChange={setCharacterKey}
      />
      <Divider />
      {items.length === 0 ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.message}
        >
          <StateMessage
            icon={SearchX}
            title={t('navigator.noMatchTitle')}
            message={t('navigator.noMatchMessage')}
          >
            <Button
              label={t('navigator.clearFilters')}
              variant="tinted"
              onPress={clearFilters}
            />
          </StateMessage>
        </ScrollView>
      ) : (
        <FlashList
          // A new filter starts a new list, at its top or at the current scene.
          key={`${characterKey}\n${query}`}
          data={items}
          initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
          getItemType={item => item.kind}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          renderItem={({ item }) => renderRow(item)}
        />
      )}
      <Divider />
      <NavigatorFooter
        sceneCount={getScenes(outline).length}
        visibleSceneCount={getScenes(items).length}
        movingScene={movingScene}
        onCancelMove={() => setChosenScene(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.lg, marginBottom: space.xs },
  message: { flexGrow: 1 },
});
