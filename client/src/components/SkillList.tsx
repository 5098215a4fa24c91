import { skillKeys, type BySkill, type SkillKey } from '@unaga/core';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, MIN_TOUCH, radius, skillPictures, space } from '../theme';
import { Picture } from './Picture';
import { Fill } from './Row';
import { Text } from './Text';

/** Fits the longest word of a skill's name at font scale 1. The list has two columns if both can be this wide. */
const MIN_COLUMN_WIDTH = 140;

interface Props {
  skills: BySkill<{ level: number }>;
  noteFor?(skill: SkillKey): string;
  /** Makes each skill a button. */
  onSelect?(skill: SkillKey): void;
}

/** The radar's key: each picture with its skill's name and level. */
export function SkillList({ skills, noteFor, onSelect }: Props) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();

  const renderSkill = (key: SkillKey) => (
    <>
      <Picture name={skillPictures[key]} size={20} />
      <Fill>
        <Text variant="caption">{t(`skills.${key}`)}</Text>
        {noteFor && (
          <Text variant="caption" color="quiet">
            {noteFor(key)}
          </Text>
        )}
      </Fill>
      <Text variant="strong" color="childDeep">
        {skills[key].level}
      </Text>
    </>
  );

  return (
    <View role="list" style={styles.list}>
      {skillKeys.map(key => (
        <View
          key={key}
          role="listitem"
          style={[styles.item, { flexBasis: MIN_COLUMN_WIDTH * fontScale }]}
        >
          {onSelect ? (
            <Pressable
              role="button"
              onPress={() => onSelect(key)}
              style={({ pressed }) => [
                styles.skill,
                styles.button,
                pressed && styles.pressed,
              ]}
            >
              {renderSkill(key)}
            </Pressable>
          ) : (
            <View accessible style={styles.skill}>
              {renderSkill(key)}
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: space.tiny },
  item: { flexGrow: 1, flexShrink: 1, minWidth: '45%' },
  skill: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    minHeight: 30,
    paddingVertical: 2,
    paddingHorizontal: space.small,
    borderRadius: radius.small,
    backgroundColor: colors.page,
  },
  button: { minHeight: MIN_TOUCH - space.tiny },
  pressed: { backgroundColor: colors.line },
});
