import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { CheckField } from '../../../components/form/CheckField';
import { TextField } from '../../../components/form/TextField';

/** The fields shared by the create-family and join-family forms. */
export function NewGuardianFields() {
  const { t } = useTranslation();

  return (
    <>
      <TextField
        name="displayName"
        label={t('parent.setup.displayName')}
        hint={t('parent.setup.displayNameHint')}
        autoCapitalize="words"
      />
      <Banner icon="school-outline" text={t('common.notice')} />
      <CheckField name="disclaimerAccepted" label={t('parent.setup.accept')} />
    </>
  );
}
