import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { errorText } from '../i18n/errorText';
import { colors, space } from '../theme';
import { AlertText } from './AlertText';
import { Banner } from './Banner';
import { Button } from './Button';
import { Foal } from './foal/Foal';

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
  return (
    <View style={styles.placeholder}>
      <Foal pose={error ? 'thinking' : 'waiting'} size={104} />
      {error ? (
        <>
          <AlertText color="text" centered>
            {errorText(t, error.code)}
          </AlertText>
          <Button
            icon="refresh"
            label={t('common.retry')}
            busy={isFetching}
            onPress={refetch}
          />
        </>
      ) : (
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={colors.parent}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.gap,
  },
});
