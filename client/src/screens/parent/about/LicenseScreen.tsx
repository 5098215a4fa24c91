import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Page } from '../../../components/Page';
import { Text } from '../../../components/Text';
import type { ParentProps } from '../../../navigation/routes';
import { getLicense } from './credits';

/** Licence texts are legally binding only in English, so they are not translated. */
export function LicenseScreen({ navigation, route }: ParentProps<'License'>) {
  const { t } = useTranslation();
  const { credit } = route.params;
  const { name, paragraphs } = getLicense(credit);

  return (
    <Page
      owner="parent"
      layout="regular"
      title={credit.work}
      onBack={navigation.goBack}
    >
      <Card>
        <Text role="heading" variant="heading">
          {name}
        </Text>
        <Text>{t('about.copyright', { holder: credit.holder })}</Text>
        {paragraphs.map(paragraph => (
          <Text key={paragraph} variant="caption" accessibilityLanguage="en">
            {paragraph}
          </Text>
        ))}
      </Card>
    </Page>
  );
}
