import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Text } from './Text';

interface Props {
  title: string;
}

export function GroupTitle({ title }: Props): ReactElement {
  return (
    <Text
      role="heading"
      variant="caption"
      color="mutedText"
      weight="600"
      style={styles.title}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: {
    paddingHorizontal: space.xs,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});
