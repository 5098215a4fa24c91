import type { ChildCard } from '@unaga/core';
import { useTranslation } from 'react-i18next';
import { StatTile, StatTiles } from '../../../components/StatTile';
import { formatDay } from '../../../i18n/dates';

/** True when the child's midnight has passed since the card was fetched. */
export const hasDayEnded = ({ today }: ChildCard, now: Date) =>
  new Date(today.endsAt) <= now;

export function TodayStats({ child, now }: { child: ChildCard; now: Date }) {
  const { t, i18n } = useTranslation();
  const { streak, today } = child;

  return (
    <StatTiles>
      <StatTile
        picture="fire"
        fill="tileYellow"
        value={t('common.days', { count: streak })}
        caption={t('common.streak')}
      />
      <StatTile
        picture={today.completed ? 'star' : 'stopwatch'}
        fill="tileGreen"
        value={`${Math.floor(today.activeSeconds / 60)} / ${today.targetMin}`}
        caption={
          hasDayEnded(child, now)
            ? t('progress.minutesOn', {
                date: formatDay(i18n, today.date, 'dayShort'),
              })
            : t('common.minutesToday')
        }
      />
    </StatTiles>
  );
}
