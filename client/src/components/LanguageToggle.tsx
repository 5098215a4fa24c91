import { locales } from '@unaga/core';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../store/hooks';
import { profiles } from '../store/profiles';
import { Segments } from './Segments';

export function LanguageToggle() {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();

  return (
    <Segments
      label={t('common.language')}
      options={locales.map(value => ({
        value,
        text: value.toUpperCase(),
        label: t(`common.languages.${value}`),
      }))}
      chosen={i18n.language}
      onChoose={locale => dispatch(profiles.actions.languageChosen(locale))}
    />
  );
}
