import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, GroupTitle } from '../../components/ui';
import { space } from '../../theme';

interface Props {
  title: string;
  children: ReactNode;
}

export function ChartCard({ title, children }: Props): ReactElement {
  return (
    <View style={styles.group}>
      <GroupTitle title={title} />
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  card: { gap: space.md },
});
