import { useNavigation } from '@react-navigation/native';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import List from 'lucide-react-native/icons/list';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button, IconButton, Notice, Screen } from '../../components/ui';
import { space } from '../../theme';
import { BeatList } from './BeatList';
import { BoardControls } from './BoardControls';
import { useBoardSession } from './BoardSession';
import { Canvas } from './canvas/Canvas';
import { EmptyBoard } from './EmptyBoard';
import { BoardSheets } from './sheets/BoardSheets';
import { useGenerateBeats } from './useGenerateBeats';

function DamageNotice(): ReactElement {
  const { t } = useTranslation('beats');
  const navigation = useNavigation();
  const { scriptId } = useBoardSession().document;
  return (
    <Notice
      tone="warning"
      message={t('damaged')}
      style={styles.notice}
      action={
        <Button
          label={t('openHistory')}
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('History', { scriptId })}
        />
      }
    />
  );
}

export function BeatBoard(): ReactElement {
  const { t } = useTranslation('beats');
  const { board, camera } = useBoardSession();
  const isEmpty = useStore(board.store, state => state.beats.length === 0);
  const isDamaged = useStore(board.store, state => state.isDamaged);
  const [isListShown, setIsListShown] = useState(false);
  const addBeatsFromScript = useGenerateBeats();

  const actions = (
    <>
      {!isEmpty && (
        <IconButton
          icon={isListShown ? LayoutDashboard : List}
          label={t(isListShown ? 'showCanvas' : 'showList')}
          onPress={() => setIsListShown(!isListShown)}
        />
      )}
      <IconButton
        icon={WandSparkles}
        label={t('generate.action')}
        onPress={addBeatsFromScript}
      />
    </>
  );
  const content = isListShown ? <BeatList /> : <Canvas />;

  return (
    <Screen title={t('title')} actions={actions} isScrollable={false}>
      {isDamaged && <DamageNotice />}
      <View
        style={styles.content}
        onLayout={event => camera.setSize(event.nativeEvent.layout)}
      >
        {isEmpty ? <EmptyBoard onGenerate={addBeatsFromScript} /> : content}
        <BoardControls hasZoom={!isEmpty && !isListShown} />
      </View>
      <BoardSheets />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { margin: space.sm },
  content: { flex: 1, overflow: 'hidden' },
});
