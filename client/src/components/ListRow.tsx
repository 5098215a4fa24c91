import type { PictureName } from '@unaga/core';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../theme';
import { Icon, type IconName } from './Icon';
import { Medallion } from './Medallion';
import { Fill } from './Row';
import { Text } from './Text';

const DISC = 40;

interface Props {
  title: string;
  /** A quiet line under the title. */
  detail?: string;
  icon?: IconName;
  picture?: PictureName;
  /** A custom element at the row's start, instead of `icon` or `picture`. */
  leading?: ReactNode;
  /** For an action that cannot be undone. */
  danger?: boolean;
  /** With it, the whole row is a button and ends in an arrow. */
  onPress?(): void;
  /** A value or a control at the row's end. */
  children?: ReactNode;
}

/** One line of a `ListSection`. */
export function ListRow({
  title,
  detail,
  icon,
  picture,
  leading,
  danger = false,
  onPress,
  children,
}: Props) {
  const content = (
    <>
      {leading}
      {picture && <Medallion picture={picture} size={DISC} />}
      {icon && (
        <View style={[styles.disc, danger && styles.dangerDisc]}>
          <Icon name={icon} size={22} color={danger ? 'error' : 'text'} />
        </View>
      )}
      <Fill>
        <Text variant="strong" color={danger ? 'error' : 'text'}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="quiet">
            {detail}
          </Text>
        ) : null}
      </Fill>
      {children}
    </>
  );

  return onPress ? (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
      <Icon name="chevron-right" color="quiet" />
    </Pressable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingVertical: space.small,
    paddingHorizontal: space.small,
    borderRadius: radius.small,
  },
  pressed: { backgroundColor: colors.line },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.tileBlue,
  },
  dangerDisc: { backgroundColor: colors.errorTint },
});
