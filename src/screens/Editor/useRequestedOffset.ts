import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import type { EditorHandle } from '../../editor/types';
import type { ScreenProps } from '../../navigation/routes';

type Props = ScreenProps<'Editor'>;

/** Scrolls to the route's `offset`, then clears it so that it can be sent again. */
export function useRequestedOffset(editor: EditorHandle): void {
  const navigation = useNavigation<Props['navigation']>();
  const { offset } = useRoute<Props['route']>().params;

  useEffect(() => {
    if (offset !== undefined) {
      editor.scrollToOffset(offset);
      navigation.setParams({ offset: undefined });
    }
  }, [editor, navigation, offset]);
}
