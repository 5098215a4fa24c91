import { pinLock } from '@unaga/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AlertText } from '../../components/AlertText';
import { Card } from '../../components/Card';
import { Foal } from '../../components/foal/Foal';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';

interface Props {
  /** By this device's clock. */
  untilMs: number;
  onOver(): void;
}

export function LockCountdown({ untilMs, onOver }: Props) {
  const { t } = useTranslation();
  const seconds = Math.max(
    Math.ceil(
      Math.min(untilMs - useNow(1000).getTime(), pinLock.LOCK_MS) / 1000,
    ),
    0,
  );

  useEffect(() => {
    if (seconds === 0) {
      onOver();
    }
  }, [seconds, onOver]);

  return (
    <Card style={styles.card}>
      <Foal pose="resting" size={130} />
      <AlertText variant="heading" color="text" centered>
        {t('welcome.lockedTitle')}
      </AlertText>
      <Text role="timer" variant="display" color="childDeep">
        {`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`}
      </Text>
      <Text color="quiet" centered>
        {t('welcome.say.locked')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center' } });
