import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Card } from './Card';
import { Divider } from './Divider';
import { GroupTitle } from './GroupTitle';
import { Text } from './Text';

interface Props {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** Rows on one card, separated by hairlines. */
export function RowGroup({ title, footer, children }: Props): ReactElement {
  return (
    <View style={styles.group}>
      {title ? <GroupTitle title={title} /> : null}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer ? (
        <Text variant="footnote" color="mutedText" style={styles.footer}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  card: { padding: 0, overflow: 'hidden' },
  footer: { paddingHorizontal: space.xs },
});
