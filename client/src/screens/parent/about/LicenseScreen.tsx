import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Page } from '../../../components/Page';
import { Text } from '../../../components/Text';
import type { ParentProps } from '../../../navigation/routes';

/** Licence texts are legally binding only in English, so they are not translated. */
export function LicenseScreen({ navigation, route }: ParentProps<'License'>) {
  const { t } = useTranslation();
  const { work, holder, name, paragraphs } = route.params;

  return (
    <Page
      owner="parent"
      layout="regular"
      title={work}
      onBack={navigation.goBack}
    >
      <Card>
        <Text role="heading" variant="heading">
          {name}
        </Text>
        {holder && <Text>{t('about.copyright', { holder })}</Text>}
        {paragraphs.map((paragraph, index) => (
          <Text key={index} variant="caption" accessibilityLanguage="en">
            {paragraph}
          </Text>
        ))}
      </Card>
    </Page>
  );
}
