import type { ReactNode } from 'react';
import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { errorText } from '../../i18n/errorText';
import { space } from '../../theme';
import { AlertText } from '../AlertText';
import { Text } from '../Text';

interface Props {
  label?: string;
  hint?: string;
  error?: FieldError;
  children: ReactNode;
}

export function Labelled({ label, hint, error, children }: Props) {
  const { t } = useTranslation();

  return (
    <View style={styles.field}>
      {label && <Text variant="strong">{label}</Text>}
      {children}
      {error && (
        <AlertText variant="label">{errorText(t, error.message)}</AlertText>
      )}
      {!error && hint && (
        <Text variant="caption" color="quiet">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.tiny } });
