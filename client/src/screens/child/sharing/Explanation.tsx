import type { PictureName } from '@unaga/core';
import { useTranslation } from 'react-i18next';
import { AdaptiveRow } from '../../../components/AdaptiveRow';
import { Card } from '../../../components/Card';
import { Medallion } from '../../../components/Medallion';
import { Text } from '../../../components/Text';

const points = [
  { topic: 'who', picture: 'ger' },
  { topic: 'what', picture: 'round-pushpin' },
  { topic: 'choice', picture: 'raised-hand' },
] as const satisfies { topic: string; picture: PictureName }[];

export function Explanation({ viewers }: { viewers: string[] }) {
  const { t } = useTranslation();
  const [last = t('location.grownUps'), ...others] = [...viewers].reverse();
  const names =
    others.length > 0
      ? t('location.and', { others: others.reverse().join(', '), last })
      : last;

  return (
    <Card>
      {points.map(({ topic, picture }) => (
        <AdaptiveRow
          key={topic}
          accessible
          leading={<Medallion picture={picture} size={48} fill="tileBlue" />}
        >
          <Text variant="strong">
            {t(`location.explain.${topic}.title`, { names })}
          </Text>
          <Text color="quiet">{t(`location.explain.${topic}.text`)}</Text>
        </AdaptiveRow>
      ))}
    </Card>
  );
}
