import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Chip } from '../Chip';
import { Row } from '../Row';
import { Labelled } from './Labelled';

type Value = string | number;

interface Props {
  name: string;
  label: string;
  hint?: string;
  options: { value: Value; text: string }[];
}

export function ChoiceField({ name, label, hint, options }: Props) {
  const { field, fieldState } = useController<Record<string, Value>>({ name });

  return (
    <Labelled label={label} hint={hint} error={fieldState.error}>
      <Row role="radiogroup" aria-label={label} gap="small" style={styles.grid}>
        {options.map(({ value, text }) => (
          <Chip
            key={value}
            text={text}
            chosen={value === field.value}
            onPress={() => field.onChange(value)}
            style={styles.cell}
          />
        ))}
      </Row>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  grid: { flexWrap: 'wrap', marginVertical: space.tiny },
  cell: { flexGrow: 1, minWidth: '30%', paddingHorizontal: space.tiny },
});
