import type { ChildCard, SkillKey } from '@unaga/core';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Medallion } from '../../../components/Medallion';
import { RoundButton } from '../../../components/RoundButton';
import { Fill, Row } from '../../../components/Row';
import { SkillList } from '../../../components/SkillList';
import { Text } from '../../../components/Text';
import { TwoColumns } from '../../../components/TwoColumns';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { formatAgo, formatDate } from '../../../i18n/dates';
import { useParentNavigation } from '../../../navigation/routes';
import { HandOverButton } from '../../profiles/HandOverButton';
import { PlacementPrompt } from '../PlacementPrompt';
import { ChildLinks } from './ChildLinks';
import { SkillRadar } from './SkillRadar';
import { TodayStats } from './TodayStats';

interface Props {
  child: ChildCard;
  now: Date;
}

export function ChildSummary({ child, now }: Props) {
  const { t, i18n } = useTranslation();
  const navigation = useParentNavigation();
  const isLargeText = useIsLargeText();
  const { id: childId, skills, syncedAt } = child;
  const lockedUntil = child.lockedUntil && new Date(child.lockedUntil);
  const syncStatus = syncedAt
    ? t('parent.dashboard.synced', {
        ago: formatAgo(i18n, new Date(syncedAt), now),
      })
    : t('parent.dashboard.notSignedIn');
  const openDetail = (skill?: SkillKey) =>
    navigation.navigate('ChildDetail', { childId, skill });

  return (
    // A screen reader reads the card part by part, and opens it by its arrow.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => openDetail()}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <Card role="group" aria-label={child.nickname}>
        <Row>
          {!isLargeText && <Medallion picture={child.avatar} size={48} />}
          <Fill>
            <Text role="heading" variant="heading">
              {child.nickname}
            </Text>
            <Text
              variant="caption"
              color="quiet"
            >{`${t('common.age', { count: child.age })} · ${syncStatus}`}</Text>
          </Fill>
          <RoundButton
            icon="chevron-right"
            label={t('progress.open')}
            fill="page"
            onPress={() => openDetail()}
          />
        </Row>
        {lockedUntil && lockedUntil > now && (
          <View>
            <Banner
              icon="lock-outline"
              text={t('parent.dashboard.locked', {
                time: formatDate(i18n, lockedUntil, 'time'),
              })}
            />
            <Button
              tone="link"
              icon="lock-open-outline"
              label={t('parent.dashboard.unlock')}
              onPress={() => navigation.navigate('ResetPin', { childId })}
            />
          </View>
        )}
        {skills ? (
          <>
            <TwoColumns
              first={<TodayStats child={child} now={now} />}
              second={<HandOverButton tone="soft" child={child} />}
            />
            <TwoColumns
              first={<SkillRadar skills={skills} />}
              second={
                <>
                  <SkillList skills={skills} onSelect={openDetail} />
                  <ChildLinks child={child} />
                </>
              }
            />
          </>
        ) : (
          <PlacementPrompt child={child} />
        )}
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.85, transform: [{ scale: 0.99 }] },
});
