import type { ChildCard } from '@unaga/core';
import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { Medallion } from '../../../components/Medallion';
import { hasMoved, outerLevel, Radar } from '../../../components/Radar';
import { RoundButton } from '../../../components/RoundButton';
import { Fill, Row } from '../../../components/Row';
import { SkillList } from '../../../components/SkillList';
import { StatTile } from '../../../components/StatTile';
import { Text } from '../../../components/Text';
import { formatAgo, formatDate } from '../../../i18n/dates';

interface Props {
  child: ChildCard;
  now: Date;
  onShowCode(): void;
}

export function ChildSummary({ child, now, onShowCode }: Props) {
  const { t, i18n } = useTranslation();
  const { width } = useSafeAreaFrame();
  const { skills, today, syncedAt } = child;
  const lockedUntil = child.lockedUntil && new Date(child.lockedUntil);
  const seen = syncedAt
    ? t('parent.dashboard.synced', {
        ago: formatAgo(i18n, new Date(syncedAt), now),
      })
    : t('parent.dashboard.notSignedIn');

  return (
    <Card role="group" aria-label={child.nickname}>
      <Row>
        <Medallion picture={child.avatar} size={52} />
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
          icon="key-variant"
          label={t('parent.dashboard.showCode')}
          fill="page"
          onPress={onShowCode}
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
        <>
          <Row gap="small">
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
              caption={t('common.minutesToday')}
            />
          </Row>
          <Radar skills={skills} size={Math.min(width - 80, 280)} />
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
      ) : (
        <Banner icon="flag-outline" text={t('parent.dashboard.untested')} />
      )}
    </Card>
  );
}
