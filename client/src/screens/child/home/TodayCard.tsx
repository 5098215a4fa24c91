import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AdaptiveRow } from '../../../components/AdaptiveRow';
import { Card } from '../../../components/Card';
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
      <AdaptiveRow
        leading={<MinutesRing seconds={seconds} targetMin={targetMin} />}
      >
        <View style={styles.plan}>
          {completed && (
            <Text variant="strong" color="childDeep">
              {t('child.home.completed')}
            </Text>
          )}
          {children}
        </View>
      </AdaptiveRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.gap },
  plan: { gap: space.small },
});
