import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { TopicCard } from '../../../components/TopicCard';
import type { ParentProps } from '../../../navigation/routes';

const topics = [
  { key: 'shows', picture: 'seedling', fill: 'tileGreen' },
  { key: 'moves', picture: 'bar-chart', fill: 'tileBlue' },
  { key: 'isNot', picture: 'raised-hand', fill: 'parentTint' },
  {
    key: 'research',
    picture: 'magnifying-glass-tilted-left',
    fill: 'tileYellow',
  },
  { key: 'worried', picture: 'speech-balloon', fill: 'violetEdge' },
] as const;

export function AboutLevelsScreen({ navigation }: ParentProps<'AboutLevels'>) {
  const { t } = useTranslation();

  return (
    <Page
      owner="parent"
      layout="regular"
      title={t('progress.levels.title')}
      onBack={navigation.goBack}
    >
      {topics.map(({ key, ...medallionProps }) => (
        <TopicCard
          key={key}
          {...medallionProps}
          title={t(`progress.levels.${key}.title`)}
          text={t(`progress.levels.${key}.text`)}
        />
      ))}
      <Notice />
    </Page>
  );
}
