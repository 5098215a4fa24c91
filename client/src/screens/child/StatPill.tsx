import type { PictureName } from '@unaga/core';
import { StyleSheet } from 'react-native';
import { Picture } from '../../components/Picture';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { colors, radius, shadows, space } from '../../theme';

interface Props {
  pictures: PictureName[];
  value?: string | number;
  /** For screen readers. */
  label: string;
}

/** A count in the bar of a `ScenicPage`. */
export function StatPill({ pictures, value, label }: Props) {
  return (
    <Row
      accessible
      role="img"
      aria-label={label}
      gap="tiny"
      style={styles.pill}
    >
      {pictures.map((picture, index) => (
        <Picture key={index} name={picture} size={24} />
      ))}
      {value !== undefined && (
        <Text variant="heading" maxFontSizeMultiplier={1.2}>
          {value}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingVertical: space.small,
    paddingHorizontal: space.gap,
    borderRadius: radius.round,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
});
