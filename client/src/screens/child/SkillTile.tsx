import type { SkillKey } from '@unaga/core';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Picture } from '../../components/Picture';
import { colors, radius, skillPictures } from '../../theme';

interface Props {
  skill: SkillKey;
  size: number;
  /** Marks an achievement, and turns the tile green. */
  badge: IconName | null;
}

export function SkillTile({ skill, size, badge }: Props) {
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size },
        badge && styles.achieved,
      ]}
    >
      <Picture name={skillPictures[skill]} size={Math.round(size * 0.64)} />
      {badge && (
        <View style={styles.badge}>
          <Icon name={badge} size={12} color="onDark" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    backgroundColor: colors.page,
  },
  achieved: { backgroundColor: colors.tileGreen },
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    padding: 2,
    borderRadius: radius.round,
    backgroundColor: colors.childDeep,
  },
});
