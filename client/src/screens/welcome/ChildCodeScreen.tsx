import { zodResolver } from '@hookform/resolvers/zod';
import { authApi } from '@unaga/core';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSpokenLine } from '../../audio/useSpokenLine';
import { AdaptiveRow } from '../../components/AdaptiveRow';
import { BigKey } from '../../components/BigKey';
import { Card } from '../../components/Card';
import { Foal } from '../../components/foal/Foal';
import { TextField } from '../../components/form/TextField';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import type { WelcomeProps } from '../../navigation/routes';
import { fonts } from '../../theme';

const schema = authApi.signInChild.input.pick({ code: true });

export function ChildCodeScreen({ navigation }: WelcomeProps<'ChildCode'>) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { code: '' },
  });
  const goOn = () =>
    form.handleSubmit(({ code }) =>
      navigation.navigate('ChildPin', { code }),
    )();
  useSpokenLine('welcome.say.code');

  return (
    <Page
      owner="child"
      title={t('welcome.codeTitle')}
      onBack={navigation.goBack}
    >
      <Card>
        <AdaptiveRow leading={<Foal pose="pointing" size={84} />}>
          <Text>{t('welcome.say.code')}</Text>
        </AdaptiveRow>
        <FormProvider {...form}>
          <TextField
            name="code"
            label={t('welcome.code')}
            autoCapitalize="characters"
            autoComplete="off"
            enterKeyHint="next"
            onSubmitEditing={goOn}
            maxFontSizeMultiplier={1}
            style={styles.code}
          />
        </FormProvider>
      </Card>
      <BigKey icon="arrow-right" label={t('common.next')} onPress={goOn} />
    </Page>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 72,
    fontFamily: fonts.bold,
    fontSize: 32,
    letterSpacing: 6,
    textAlign: 'center',
  },
});
