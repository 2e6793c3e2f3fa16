import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Plus from 'lucide-react-native/icons/plus';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, StateMessage } from '../../components/ui';
import { useBoardSession } from './BoardSession';
import { CONTROLS_HEIGHT } from './canvas/useCamera';

interface Props {
  onGenerate(): void;
}

export function EmptyBoard({ onGenerate }: Props): ReactElement {
  const { t } = useTranslation('beats');
  const { headings, interaction } = useBoardSession();

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <StateMessage
        icon={LayoutDashboard}
        title={t('empty.title')}
        message={t('empty.message')}
      >
        <Button
          label={t('empty.addAct')}
          icon={Plus}
          onPress={() => interaction.getState().openSheet('form', null)}
        />
        {headings.headings.length > 0 && (
          <Button
            label={t('generate.action')}
            icon={WandSparkles}
            variant="secondary"
            onPress={onGenerate}
          />
        )}
      </StateMessage>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: CONTROLS_HEIGHT },
});
