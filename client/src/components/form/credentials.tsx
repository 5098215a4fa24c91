import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { fonts } from '../../theme';
import { TextField } from './TextField';

type Props = Partial<ComponentProps<typeof TextField>>;

export function EmailField(props: Props) {
  const { t } = useTranslation();
  return (
    <TextField
      name="email"
      label={t('welcome.email')}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      {...props}
    />
  );
}

export function PasswordField({
  isNew = false,
  ...props
}: Props & { isNew?: boolean }) {
  const { t } = useTranslation();
  return (
    <TextField
      secret
      name="password"
      label={t('welcome.password')}
      hint={isNew ? t('errors.password_short') : undefined}
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      {...props}
    />
  );
}

export function MailedCodeField(props: Props) {
  const { t } = useTranslation();
  return (
    <TextField
      name="code"
      label={t('account.code.label')}
      hint={t('account.code.hint')}
      inputMode="numeric"
      autoComplete="one-time-code"
      maxFontSizeMultiplier={1.2}
      style={styles.code}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 60,
    fontFamily: fonts.bold,
    fontSize: 26,
    letterSpacing: 3,
    textAlign: 'center',
  },
});
