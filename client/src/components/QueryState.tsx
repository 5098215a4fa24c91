import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { errorText } from '../i18n/errorText';
import { colors, space } from '../theme';
import { Banner } from './Banner';
import { Button } from './Button';

interface Query {
  data?: unknown;
  error?: { code?: string };
  isFetching: boolean;
  refetch(): unknown;
}

/** Stands above a query's content: a spinner, a failure with a retry, or a word that the data is old. Nothing when all is well. */
export function QueryState({ of: query }: { of: Query }) {
  const { t } = useTranslation();
  const { data, error, isFetching, refetch } = query;

  if (data !== undefined) {
    return (
      error && <Banner icon="cloud-off-outline" text={t('common.stale')} />
    );
  }
  return error ? (
    <>
      <Banner text={errorText(t, error.code)} />
      <Button label={t('common.retry')} busy={isFetching} onPress={refetch} />
    </>
  ) : (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.parent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { margin: space.inset } });
