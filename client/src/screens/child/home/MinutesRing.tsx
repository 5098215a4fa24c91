import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ProgressRing } from '../../../components/ProgressRing';
import { Text } from '../../../components/Text';

export function MinutesRing({
  seconds,
  targetMin,
}: {
  seconds: number;
  targetMin: number;
}) {
  const { t } = useTranslation();
  const minutes = Math.floor(seconds / 60);

  return (
    <ProgressRing
      accessible
      role="img"
      aria-label={t('child.home.minutesLabel', { minutes, targetMin })}
      size={84}
      strokeWidth={9}
      progress={seconds / (targetMin * 60)}
    >
      <Text variant="heading" maxFontSizeMultiplier={1.2}>
        {minutes}
      </Text>
      <Text variant="caption" maxFontSizeMultiplier={1} style={styles.target}>
        {t('child.home.ofTarget', { targetMin })}
      </Text>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  target: { marginTop: -5, marginBottom: 4, fontSize: 11 },
});
