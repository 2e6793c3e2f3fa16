import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Chip } from '../../../components/ui';
import { getSpeakers, type OutlineItem } from '../../../fountain';
import { space } from '../../../theme';

interface Props {
  outline: readonly OutlineItem[];
  selectedKey: string | null;
  onChange(key: string | null): void;
}

export function CharacterFilter({
  outline,
  selectedKey,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation('tools');
  const speakers = useMemo(() => getSpeakers(outline), [outline]);

  return (
    <FlatList
      horizontal
      data={speakers}
      extraData={selectedKey}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
      renderItem={({ item: { key, name } }) => (
        <Chip
          label={name}
          accessibilityLabel={t('navigator.speaks', { name })}
          isSelected={key === selectedKey}
          onPress={() => onChange(key === selectedKey ? null : key)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 6, paddingHorizontal: space.lg, paddingVertical: space.xs },
});
