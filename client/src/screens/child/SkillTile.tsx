import type { BySkill, SkillKey } from '@unaga/core';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Picture } from '../../components/Picture';
import { Text } from '../../components/Text';
import { colors, radius, skillPictures } from '../../theme';

/** Each contrasts with its skill's picture. Green is reserved for a tile with a badge. */
const skillFills: BySkill<keyof typeof colors> = {
  attention: 'tileYellow',
  working_memory: 'parentTint',
  logic: 'violetTint',
  spatial: 'tileBlue',
  processing_speed: 'tileYellow',
  planning: 'parentTint',
  emotion_recognition: 'tileBlue',
  inhibition: 'parentTint',
  flexibility: 'tileYellow',
  visual_memory: 'violetTint',
};

interface Props {
  skill: SkillKey;
  size: number;
  /** Marks an achievement, and turns the tile green. */
  badge?: IconName | null;
  /** Follows the badge's icon. */
  badgeText?: string;
}

export function SkillTile({ skill, size, badge, badgeText }: Props) {
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: colors[badge ? 'tileGreen' : skillFills[skill]],
        },
      ]}
    >
      <Picture name={skillPictures[skill]} size={Math.round(size * 0.7)} />
      {badge && (
        <View
          style={[styles.badge, badgeText !== undefined && styles.wideBadge]}
        >
          <Icon name={badge} size={12} color="onDark" />
          {badgeText && (
            <Text
              variant="label"
              color="onDark"
              maxFontSizeMultiplier={1.3}
              style={styles.badgeText}
            >
              {badgeText}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 2,
    borderRadius: radius.round,
    backgroundColor: colors.childDeep,
  },
  wideBadge: { right: -14 },
  badgeText: { paddingRight: 3, fontSize: 12, lineHeight: 14 },
});
