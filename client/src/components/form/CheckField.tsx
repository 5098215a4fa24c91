import { useController } from 'react-hook-form';
import { Pressable, StyleSheet } from 'react-native';
import { MIN_TOUCH, space } from '../../theme';
import { Icon } from '../Icon';
import { Fill } from '../Row';
import { Text } from '../Text';
import { Labelled } from './Labelled';

export function CheckField({ name, label }: { name: string; label: string }) {
  const { field, fieldState } = useController<Record<string, boolean>>({
    name,
  });

  return (
    <Labelled error={fieldState.error}>
      <Pressable
        role="checkbox"
        aria-label={label}
        aria-checked={field.value}
        onPress={() => field.onChange(!field.value)}
        style={styles.row}
      >
        <Icon
          name={field.value ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={30}
          color={field.value ? 'parent' : 'quiet'}
        />
        <Fill>
          <Text variant="strong">{label}</Text>
        </Fill>
      </Pressable>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
  },
});
