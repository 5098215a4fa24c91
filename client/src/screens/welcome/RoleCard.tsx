import type { PictureName } from '@unaga/core';
import { Pressable, StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Medallion } from '../../components/Medallion';
import { Fill } from '../../components/Row';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { colors, radius, space } from '../../theme';

const looks = {
  parent: { backgroundColor: colors.parent, borderColor: colors.parentDeep },
  child: { backgroundColor: colors.child, borderColor: colors.childEdge },
};

interface Props {
  owner: keyof typeof looks;
  picture: PictureName;
  title: string;
  line: string;
  onPress(): void;
}

export function RoleCard({ owner, picture, title, line, onPress }: Props) {
  const ink = owner === 'parent' ? 'onDark' : 'text';
  const isLargeText = useIsLargeText();

  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [
        styles.card,
        looks[owner],
        pressed && styles.pressed,
      ]}
    >
      <Medallion picture={picture} size={54} fill="card" />
      <Fill>
        <Text variant="heading" color={ink}>
          {title}
        </Text>
        <Text variant="caption" color={ink}>
          {line}
        </Text>
      </Fill>
      {!isLargeText && <Icon name="arrow-right" color={ink} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    padding: space.gap,
    borderRadius: radius.card,
    borderBottomWidth: 5,
  },
  pressed: { opacity: 0.9, transform: [{ translateY: 2 }] },
});
