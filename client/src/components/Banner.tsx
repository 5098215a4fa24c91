import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../theme';
import { Icon, type IconName } from './Icon';
import { Fill, Row } from './Row';
import { Text } from './Text';

interface Props {
  text: string;
  /** Left out for an error. With one, the banner only informs. */
  icon?: IconName;
}

export function Banner({ text, icon }: Props) {
  const color = icon ? 'text' : 'error';

  return (
    <Row
      role={icon ? 'status' : 'alert'}
      aria-live="polite"
      style={[styles.banner, !icon && styles.error]}
    >
      <Icon name={icon ?? 'alert-circle-outline'} color={color} />
      <Fill>
        <Text color={color}>{text}</Text>
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    padding: space.gap,
    borderRadius: radius.small,
    backgroundColor: colors.tileYellow,
  },
  error: { backgroundColor: colors.errorTint },
});
