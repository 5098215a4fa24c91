import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type TextInputProps } from 'react-native';
import { MIN_TOUCH } from '../../theme';
import { Icon } from '../Icon';
import { Input } from './Input';
import { Labelled } from './Labelled';

interface Props extends TextInputProps {
  /** In the surrounding FormProvider. */
  name: string;
  label: string;
  hint?: string;
  /** Hidden, with a button that shows it. */
  secret?: boolean;
}

export function TextField({
  name,
  label,
  hint,
  secret = false,
  style,
  ...rest
}: Props) {
  const { t } = useTranslation();
  const { field, fieldState } = useController<Record<string, string>>({ name });
  const [shown, setShown] = useState(false);

  return (
    <Labelled label={label} hint={hint} error={fieldState.error}>
      <View>
        <Input
          ref={field.ref}
          aria-label={label}
          value={field.value}
          invalid={fieldState.invalid}
          secureTextEntry={secret && !shown}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          style={[secret && styles.besideEye, style]}
          {...rest}
        />
        {secret && (
          <Pressable
            role="button"
            aria-label={t(shown ? 'common.hide' : 'common.show')}
            onPress={() => setShown(!shown)}
            style={styles.eye}
          >
            <Icon
              name={shown ? 'eye-off-outline' : 'eye-outline'}
              color="quiet"
            />
          </Pressable>
        )}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  besideEye: { paddingRight: MIN_TOUCH },
  eye: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: MIN_TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
