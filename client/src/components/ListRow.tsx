import type { PictureName } from '@unaga/core';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { colors, MIN_TOUCH, radius, space } from '../theme';
import { Icon, type IconName } from './Icon';
import { Medallion } from './Medallion';
import { Fill, Row } from './Row';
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
  /** Uses smaller text and a plain icon, for a notice above a page's main content. */
  dense?: boolean;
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
  dense = false,
  onPress,
  children,
}: Props) {
  // Large text gets the full width: the leading icon is omitted and `children` move below the text.
  const isLargeText = useIsLargeText();
  const color = danger ? 'error' : 'text';
  const rowStyle = [
    styles.row,
    dense && styles.denseRow,
    isLargeText && styles.noGap,
  ];

  const leadingContent = (
    <>
      {leading}
      {picture && <Medallion picture={picture} size={DISC} />}
      {icon && (
        <View style={!dense && [styles.disc, danger && styles.dangerDisc]}>
          <Icon name={icon} size={22} color={color} />
        </View>
      )}
    </>
  );
  const content = (
    <>
      {!isLargeText && leadingContent}
      <Fill>
        <Text variant={dense || isLargeText ? 'label' : 'strong'} color={color}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="quiet">
            {detail}
          </Text>
        ) : null}
        {isLargeText && <Row>{children}</Row>}
      </Fill>
      {!isLargeText && children}
    </>
  );

  return onPress ? (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [rowStyle, pressed && styles.pressed]}
    >
      {content}
      <Icon name="chevron-right" color="quiet" />
    </Pressable>
  ) : (
    <View style={rowStyle}>{content}</View>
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
  denseRow: { minHeight: MIN_TOUCH, paddingVertical: space.tiny },
  noGap: { gap: 0 },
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
