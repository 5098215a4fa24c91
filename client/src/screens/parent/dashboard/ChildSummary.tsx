import type { ChildCard } from '@unaga/core';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CardActions } from '../../../components/CardActions';
import { Medallion } from '../../../components/Medallion';
import { hasMoved, outerLevel, Radar } from '../../../components/Radar';
import { RoundButton } from '../../../components/RoundButton';
import { Fill, Row } from '../../../components/Row';
import { SkillList } from '../../../components/SkillList';
import { StatTile, StatTiles } from '../../../components/StatTile';
import { Text } from '../../../components/Text';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { formatAgo, formatDate, formatDay } from '../../../i18n/dates';
import { space } from '../../../theme';

interface Props {
  child: ChildCard;
  now: Date;
  onOpen(): void;
  onShowCode(): void;
  onHandOver(): void;
}

export function ChildSummary({
  child,
  now,
  onOpen,
  onShowCode,
  onHandOver,
}: Props) {
  const { t, i18n } = useTranslation();
  const { width, height } = useSafeAreaFrame();
  const isLargeText = useIsLargeText();
  const { skills, today, syncedAt } = child;
  const lockedUntil = child.lockedUntil && new Date(child.lockedUntil);
  const seen = syncedAt
    ? t('parent.dashboard.synced', {
        ago: formatAgo(i18n, new Date(syncedAt), now),
      })
    : t('parent.dashboard.notSignedIn');

  return (
    // A screen reader reads the card part by part, and opens it by its arrow.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onOpen}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <Card role="group" aria-label={child.nickname} style={styles.card}>
        <Row>
          {!isLargeText && <Medallion picture={child.avatar} size={48} />}
          <Fill>
            <Text role="heading" variant="heading">
              {child.nickname}
            </Text>
            <Text
              variant="caption"
              color="quiet"
            >{`${t('common.age', { count: child.age })} · ${seen}`}</Text>
          </Fill>
          <RoundButton
            icon="chevron-right"
            label={t('progress.open')}
            fill="page"
            onPress={onOpen}
          />
        </Row>
        {lockedUntil && lockedUntil > now && (
          <Banner
            icon="lock-outline"
            text={t('parent.dashboard.locked', {
              time: formatDate(i18n, lockedUntil, 'time'),
            })}
          />
        )}
        {skills ? (
          <StatTiles>
            <StatTile
              picture="fire"
              fill="tileYellow"
              value={t('common.days', { count: child.streak })}
              caption={t('common.streak')}
            />
            <StatTile
              picture={today.completed ? 'star' : 'stopwatch'}
              fill="tileGreen"
              value={`${Math.floor(today.activeSeconds / 60)} / ${today.targetMin}`}
              caption={
                new Date(today.endsAt) > now
                  ? t('common.minutesToday')
                  : t('progress.minutesOn', {
                      date: formatDay(i18n, today.date, 'dayShort'),
                    })
              }
            />
          </StatTiles>
        ) : (
          <Text variant="caption" color="quiet">
            {t('parent.dashboard.untested')}
          </Text>
        )}
        {skills && (
          <>
            <Radar
              skills={skills}
              size={Math.min(width - 80, height * 0.38, 340)}
            />
            <Text variant="caption" color="quiet" centered>
              {t(
                hasMoved(skills)
                  ? 'parent.dashboard.radarKeyMoved'
                  : 'parent.dashboard.radarKey',
                { level: outerLevel(skills) },
              )}
            </Text>
            <SkillList skills={skills} />
          </>
        )}
        <CardActions>
          <Button
            tone="link"
            icon="cellphone-play"
            label={t('profiles.handOver.action')}
            onPress={onHandOver}
          />
          {!syncedAt && (
            <Button
              tone="link"
              icon="key-variant"
              label={t('parent.dashboard.showCode')}
              onPress={onShowCode}
            />
          )}
        </CardActions>
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.gap, paddingBottom: 0 },
  pressed: { opacity: 0.85, transform: [{ scale: 0.99 }] },
});
