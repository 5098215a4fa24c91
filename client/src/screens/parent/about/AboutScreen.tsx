import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../../package.json';
import { Card } from '../../../components/Card';
import { Foal } from '../../../components/foal/Foal';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { Page } from '../../../components/Page';
import { Text } from '../../../components/Text';
import type { ParentProps } from '../../../navigation/routes';
import { credits, getLicense } from './credits';

export function AboutScreen({ navigation }: ParentProps<'About'>) {
  const { t } = useTranslation();

  return (
    <Page owner="parent" title={t('about.title')} onBack={navigation.goBack}>
      <Card>
        <View style={styles.mascot}>
          <Foal pose="waiting" size={104} />
        </View>
        <Text variant="strong" centered>
          {t('welcome.tagline')}
        </Text>
        <Text centered>{t('common.notice')}</Text>
        <Text variant="caption" color="quiet" centered>
          {t('about.version', { version })}
        </Text>
      </Card>
      <ListSection title={t('about.credits')}>
        {credits.map(credit => (
          <ListRow
            key={credit.work}
            title={credit.work}
            detail={`${credit.holder}\n${getLicense(credit).name}`}
            onPress={() =>
              navigation.navigate('License', {
                work: credit.work,
                holder: credit.holder,
                ...getLicense(credit),
              })
            }
          />
        ))}
        <ListRow
          title={t('about.libraries')}
          onPress={() => navigation.navigate('Libraries')}
        />
      </ListSection>
      <Text variant="caption" color="quiet" centered>
        {t('about.ownWork')}
      </Text>
    </Page>
  );
}

const styles = StyleSheet.create({ mascot: { alignSelf: 'center' } });
