import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from './Text';

/** Sits at the foot of its page. */
export function Notice() {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="quiet" centered style={styles.foot}>
      {t('common.notice')}
    </Text>
  );
}

const styles = StyleSheet.create({ foot: { marginTop: 'auto' } });
