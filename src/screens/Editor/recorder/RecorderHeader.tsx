import MicOff from 'lucide-react-native/icons/mic-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../../account/hooks';
import { Button, Notice, StateMessage } from '../../../components/ui';
import { useRecordingState } from '../../../memos/hooks';
import { usePlatform } from '../../../platform';
import { space } from '../../../theme';
import { RecordingControls } from './RecordingControls';

interface Props {
  scriptId: string;
  onUpgrade(): void;
}

/** Everything above the list of memos. */
export function RecorderHeader({ scriptId, onUpgrade }: Props): ReactElement {
  const { t } = useTranslation(['memos', 'common']);
  const { links } = usePlatform();
  const isPro = useProfile().tier === 'pro';
  const isDenied = useRecordingState(state => state.permission === 'denied');

  return (
    <View style={styles.header}>
      {isDenied ? (
        <StateMessage
          icon={MicOff}
          tone="warning"
          title={t('permission.title')}
          message={t('permission.message')}
        >
          <Button
            label={t('permission.openSettings')}
            onPress={() => links.openSettings().catch(console.error)}
          />
        </StateMessage>
      ) : (
        <RecordingControls scriptId={scriptId} />
      )}
      {!isPro && (
        <Notice
          icon={Sparkles}
          title={t('pro.title')}
          message={t('pro.message')}
          action={
            <Button
              label={t('common:upgrade')}
              size="small"
              onPress={onUpgrade}
            />
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingBottom: space.lg,
  },
});
