import type { Session } from '@unaga/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Fill, Row } from '../../../components/Row';
import { Stars } from '../../../components/Stars';
import { Text } from '../../../components/Text';
import { space } from '../../../theme';
import { SkillTile } from '../SkillTile';

/** Each exercise with its stars and any step up. A step down is never pointed out. */
export function PlayedExercises({
  session,
  reads,
}: {
  session: Session;
  reads: boolean;
}) {
  const { t } = useTranslation();

  return (
    <Card style={reads ? styles.list : styles.tiles}>
      {session.results.map(({ stars, levelBefore, levelAfter }, place) => {
        const { skillKey } = session.plan[place];
        const rose = levelAfter > levelBefore;
        const tile = (
          <SkillTile
            skill={skillKey}
            size={reads ? 34 : 48}
            badge={rose ? 'arrow-up-bold' : null}
          />
        );

        return reads ? (
          <Row key={place}>
            {tile}
            <Fill>
              <Text variant="strong" maxFontSizeMultiplier={1.6}>
                {t(`skills.${skillKey}`)}
              </Text>
              {rose && (
                <Text variant="caption" color="right">
                  {t('child.levelUp', { level: levelAfter })}
                </Text>
              )}
            </Fill>
            <Stars count={stars} size={22} />
          </Row>
        ) : (
          <View key={place} style={styles.tile}>
            {tile}
            <Stars count={stars} size={18} />
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.tiny, paddingVertical: space.gap },
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 0,
    rowGap: space.small,
  },
  tile: { width: '25%', alignItems: 'center' },
});
