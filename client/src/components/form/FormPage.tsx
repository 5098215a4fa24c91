import { useNavigation } from '@react-navigation/native';
import type { PictureName } from '@unaga/core';
import type { ReactNode } from 'react';
import {
  FormProvider,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { Medallion } from '../Medallion';
import { Page } from '../Page';
import { Text } from '../Text';
import type { useSubmit } from './useSubmit';

interface Props<Input extends FieldValues, Output> {
  title: string;
  picture: PictureName;
  description: string;
  /** The value that `description` refers to, such as an e-mail address. Rendered in bold below it. */
  subject?: string;
  form: UseFormReturn<Input, unknown, Output>;
  submission: ReturnType<typeof useSubmit>;
  submitLabel: string;
  isDestructive?: boolean;
  /** Secondary actions, rendered below the card. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Page layout for a guardian's form: description, fields, error banner and submit button. */
export function FormPage<Input extends FieldValues, Output>({
  title,
  picture,
  description,
  subject,
  form,
  submission: { submit, busy, fault },
  submitLabel,
  isDestructive = false,
  footer,
  children,
}: Props<Input, Output>) {
  const navigation = useNavigation();

  return (
    <Page owner="parent" title={title} onBack={navigation.goBack}>
      <Card>
        <View style={styles.header}>
          <Medallion picture={picture} size={64} />
          <Text color="quiet" centered>
            {description}
          </Text>
          {subject && (
            <Text variant="strong" centered style={styles.subject}>
              {subject}
            </Text>
          )}
        </View>
        <FormProvider {...form}>{children}</FormProvider>
        {fault && <Banner text={fault} />}
        <Button
          tone={isDestructive ? 'danger' : 'main'}
          label={submitLabel}
          busy={busy}
          onPress={submit}
        />
      </Card>
      {footer}
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: space.small },
  subject: { alignSelf: 'stretch' },
});
