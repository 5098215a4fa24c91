import { currentBlock, skillKeys } from '@unaga/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { BigKey } from '../../../components/BigKey';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { space } from '../../../theme';
import { SkillTile } from '../SkillTile';
import { usePractice } from '../usePractice';

export function TestInvitation({ onStart }: { onStart(): void }) {
  const { t } = useTranslation();
  const { practice, band } = usePractice();
  const { test } = practice;
  const { width, height } = useSafeAreaFrame();
  const isLargeScreen = width >= 375 && height >= 740;
  const blocksDone = test ? currentBlock(test.record) : 0;

  return (
    <>
      <Card style={isLargeScreen ? styles.largeCard : styles.card}>
        <Text
          variant={isLargeScreen ? 'heading' : 'strong'}
          centered
          maxFontSizeMultiplier={1.3}
        >
          {t(
            test?.record.answers.length
              ? 'child.home.testResumes'
              : 'child.home.testAhead',
          )}
        </Text>
        <View style={styles.skills}>
          {skillKeys.map((skill, block) => (
            <View key={skill} style={styles.skill}>
              <SkillTile
                skill={skill}
                size={isLargeScreen ? 56 : 44}
                badge={block < blocksDone ? 'check-bold' : null}
              />
            </View>
          ))}
        </View>
        {band !== 'little' && (
          <Text
            variant="caption"
            color="quiet"
            centered
            maxFontSizeMultiplier={1.3}
          >
            {t('child.home.testDuration')}
          </Text>
        )}
      </Card>
      <BigKey icon="play" label={t('child.home.startTest')} onPress={onStart} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.gap },
  largeCard: { gap: space.side, paddingVertical: space.large },
  skills: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.small },
  skill: { width: '20%', alignItems: 'center' },
});
