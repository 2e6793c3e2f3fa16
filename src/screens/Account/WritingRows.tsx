import { useNavigation } from '@react-navigation/native';
import Languages from 'lucide-react-native/icons/languages';
import Palette from 'lucide-react-native/icons/palette';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../../components/ui';
import { useLanguagesSummary } from '../../phonetic/useLanguagesSummary';
import { useSetting } from '../../settings';

export function WritingRows(): ReactElement {
  const { t } = useTranslation(['account', 'common', 'languages', 'library']);
  const navigation = useNavigation();
  const [theme] = useSetting('theme');
  const [size] = useSetting('scriptFontSize');
  const languagesSummary = useLanguagesSummary();

  return (
    <RowGroup title={t('screen.writing')}>
      <Row
        icon={Palette}
        label={t('common:appearance.title')}
        description={t('common:appearance.summary', {
          theme: t(`common:appearance.themes.${theme}`),
          size,
        })}
        onPress={() => navigation.navigate('Appearance')}
      />
      <Row
        icon={Languages}
        label={t('languages:title')}
        description={languagesSummary}
        onPress={() => navigation.navigate('Languages')}
      />
      <Row
        icon={Trash}
        label={t('library:deleted.title')}
        onPress={() => navigation.navigate('RecentlyDeleted')}
      />
    </RowGroup>
  );
}
