import { bandForAge, type SkillKey } from '@unaga/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AdaptiveRow } from '../../components/AdaptiveRow';
import { Card } from '../../components/Card';
import { Picture } from '../../components/Picture';
import { Text } from '../../components/Text';
import { colors, space } from '../../theme';

/** An off-screen activity that practises `skill` and suits `age`. */
export function TogetherIdea({ skill, age }: { skill: SkillKey; age: number }) {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <AdaptiveRow leading={<Picture name="ger" size={36} />}>
        <Text role="heading" variant="strong">
          {t('progress.together')}
        </Text>
        <Text variant="caption" color="quiet">
          {t(`skills.${skill}`)}
        </Text>
      </AdaptiveRow>
      <Text>{t(`skillGuide.${skill}.${bandForAge(age)}`)}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.small, backgroundColor: colors.tileYellow },
});
