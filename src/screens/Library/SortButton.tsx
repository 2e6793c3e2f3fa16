import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceRow, IconButton, Sheet } from '../../components/ui';
import { SORT_ORDERS, type SortOrder } from './selectScripts';

interface Props {
  order: SortOrder;
  onChange(order: SortOrder): void;
}

export function SortButton({ order, onChange }: Props): ReactElement {
  const { t } = useTranslation('library', { keyPrefix: 'sort' });
  const [isVisible, setIsVisible] = useState(false);

  return (
    <>
      <IconButton
        icon={ArrowUpDown}
        iconSize={20}
        label={t('title')}
        onPress={() => setIsVisible(true)}
      />
      <Sheet
        title={t('title')}
        isScrollable={false}
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
      >
        <View role="radiogroup">
          {SORT_ORDERS.map(option => (
            <ChoiceRow
              key={option}
              label={t(option)}
              isSelected={option === order}
              onPress={() => {
                onChange(option);
                setIsVisible(false);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
