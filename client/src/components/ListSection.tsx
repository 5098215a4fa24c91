import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { Card } from './Card';
import { Text } from './Text';

interface Props {
  title?: string;
  children: ReactNode;
}

/** A card of `ListRow`s under a heading. */
export function ListSection({ title, children }: Props) {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      {title && (
        <Text role="heading" variant="heading">
          {title}
        </Text>
      )}
      <Card style={styles.rows}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.small },
  rows: { gap: 0, padding: space.small },
});
