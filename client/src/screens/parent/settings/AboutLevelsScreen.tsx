import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Medallion } from '../../../components/Medallion';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { Fill, Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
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
      title={t('progress.levels.title')}
      onBack={navigation.goBack}
    >
      {topics.map(({ key, picture, fill }) => (
        <Card key={key}>
          <Row>
            <Medallion picture={picture} size={44} fill={fill} />
            <Fill>
              <Text role="heading" variant="heading">
                {t(`progress.levels.${key}.title`)}
              </Text>
            </Fill>
          </Row>
          <Text>{t(`progress.levels.${key}.text`)}</Text>
        </Card>
      ))}
      <Notice />
    </Page>
  );
}
