import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Fill } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { space } from '../../../theme';
import { MinutesRing } from './MinutesRing';

interface Props {
  seconds: number;
  targetMin: number;
  completed: boolean;
  children: ReactNode;
}

export function TodayCard({ seconds, targetMin, completed, children }: Props) {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <MinutesRing seconds={seconds} targetMin={targetMin} />
      <Fill style={styles.plan}>
        {completed && (
          <Text variant="strong" color="childDeep">
            {t('child.home.completed')}
          </Text>
        )}
        {children}
      </Fill>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    padding: space.gap,
  },
  plan: { gap: space.small },
});
