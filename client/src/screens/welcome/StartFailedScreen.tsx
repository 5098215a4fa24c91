import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { FoalOnSteppe } from '../../components/FoalOnSteppe';
import { ScenicPage } from '../../components/ScenicPage';
import { Text } from '../../components/Text';
import { colors } from '../../theme';

/** For when the device's storage cannot be read. Starting empty would overwrite it. */
export function StartFailedScreen({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();

  return (
    <View style={styles.page}>
      <ScenicPage
        renderScenery={size => <FoalOnSteppe {...size} pose="thinking" />}
      >
        <Text role="heading" variant="title" centered>
          {t('welcome.startFailed')}
        </Text>
        <Text centered>{t('errors.device_fault')}</Text>
        <Button label={t('common.retry')} onPress={onRetry} />
      </ScenicPage>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
});
