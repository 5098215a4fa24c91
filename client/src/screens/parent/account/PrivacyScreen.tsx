import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/Page';
import { TopicCard } from '../../../components/TopicCard';

const topics = [
  { key: 'promise', picture: 'locked', fill: 'tileGreen' },
  { key: 'guardians', picture: 'envelope', fill: 'tileYellow' },
  { key: 'children', picture: 'kite', fill: 'childTint' },
  { key: 'chat', picture: 'speech-balloon', fill: 'violetEdge' },
  { key: 'location', picture: 'round-pushpin', fill: 'tileYellow' },
  { key: 'others', picture: 'world-map', fill: 'tileBlue' },
  { key: 'devices', picture: 'key', fill: 'tileGreen' },
  { key: 'deleting', picture: 'wastebasket', fill: 'parentTint' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Page
      owner="parent"
      layout="regular"
      title={t('privacy.title')}
      onBack={navigation.goBack}
    >
      {topics.map(({ key, ...medallionProps }) => (
        <TopicCard
          key={key}
          {...medallionProps}
          title={t(`privacy.${key}.title`)}
          text={t(`privacy.${key}.text`)}
        />
      ))}
    </Page>
  );
}
