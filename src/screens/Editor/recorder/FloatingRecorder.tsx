import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useEditor } from '../../../editor/EditorContext';
import { useMemoService } from '../../../memos/hooks';
import type { ScriptDocument } from '../../../storage/types';
import { RecorderButton } from './RecorderButton';
import { RecorderSheet } from './RecorderSheet';
import { useInsertTranscript } from './useInsertTranscript';

interface Props {
  document: ScriptDocument;
}

/** A recording goes on while the sheet is closed, so that the writer can read the script. */
export function FloatingRecorder({ document }: Props): ReactElement {
  const navigation = useNavigation();
  const editor = useEditor();
  const service = useMemoService();
  const insertTranscript = useInsertTranscript(document);
  const [isOpen, setIsOpen] = useState(false);

  // Other screens do not show that the microphone is on.
  useFocusEffect(useCallback(() => () => service.stopAudio(), [service]));

  function openSheet(): void {
    editor.blur();
    setIsOpen(true);
    service.recording.requestPermission().catch(console.error);
  }

  function closeSheet(): void {
    setIsOpen(false);
    void service.player.stopPlayback();
  }

  return (
    <>
      <RecorderButton onPress={openSheet} />
      <RecorderSheet
        scriptId={document.scriptId}
        isVisible={isOpen}
        onClose={closeSheet}
        onInsert={transcript => {
          closeSheet();
          insertTranscript(transcript);
        }}
        onUpgrade={() => {
          closeSheet();
          navigation.navigate('Upgrade');
        }}
      />
    </>
  );
}
