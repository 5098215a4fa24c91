import { skillKeys, type BySkill, type SkillKey } from '@unaga/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { colors, radius, skillPictures, space } from '../theme';
import { Picture } from './Picture';
import { Fill, Row } from './Row';
import { Text } from './Text';

interface Props {
  skills: BySkill<{ level: number }>;
  noteFor?(skill: SkillKey): string;
}

/** The radar's key: each picture with its skill's name and level. */
export function SkillList({ skills, noteFor }: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <View role="list" style={styles.list}>
      {skillKeys.map(key => (
        <Row
          key={key}
          accessible
          role="listitem"
          gap="small"
          style={[styles.skill, isLargeText && styles.fullWidth]}
        >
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
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: space.tiny },
  skill: {
    flexGrow: 1,
    flexBasis: '45%',
    minWidth: 140,
    minHeight: 30,
    paddingVertical: 2,
    paddingHorizontal: space.small,
    borderRadius: radius.small,
    backgroundColor: colors.page,
  },
  fullWidth: { flexBasis: '100%' },
});
