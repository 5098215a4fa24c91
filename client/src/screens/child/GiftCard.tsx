import type { PictureName } from '@unaga/core';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Medallion } from '../../components/Medallion';
import { Picture } from '../../components/Picture';
import { Fill } from '../../components/Row';
import { Text } from '../../components/Text';
import { space } from '../../theme';

interface Props {
  picture: PictureName;
  title: string;
  note: string;
  /** Leaves `title` and `note` to screen readers. */
  wordless?: boolean;
}

/** A gift for the child's steppe, just earned or next to come. */
export function GiftCard({ picture, title, note, wordless = false }: Props) {
  return (
    <Card
      accessible
      role="img"
      aria-label={`${title}: ${note}`}
      style={styles.card}
    >
      {wordless && <Picture name="wrapped-gift" size={36} />}
      <Medallion picture={picture} size={48} fill="tileGreen" />
      {wordless ? (
        <Picture name="sparkles" size={36} />
      ) : (
        <Fill>
          <Text variant="strong">{title}</Text>
          <Text variant="caption" color="quiet">
            {note}
          </Text>
        </Fill>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.gap,
    paddingVertical: space.small,
    paddingHorizontal: space.gap,
  },
});
