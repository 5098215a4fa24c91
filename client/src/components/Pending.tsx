import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Text } from './Text';
import { colors, space } from '../theme';

interface Props {
  query: { isError: boolean; refetch(): unknown };
  /** Of what will take its place, so that the page does not jump. */
  height: number;
}

/** Holds the place of one part of a page until its data has come. */
export function Pending({ query, height }: Props) {
  const { t } = useTranslation();

  return (
    <View style={[styles.place, { minHeight: height }]}>
      {query.isError ? (
        <>
          <Text color="quiet" centered>
            {t('progress.notLoaded')}
          </Text>
          <Button
            tone="soft"
            icon="refresh"
            label={t('common.retry')}
            onPress={() => query.refetch()}
          />
        </>
      ) : (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.parent}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    padding: space.small,
  },
});
