import { avatars } from '@unaga/core';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Medallion } from '../Medallion';
import { Labelled } from './Labelled';

export function AvatarField({ name, label }: { name: string; label: string }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController<Record<string, string>>({ name });

  return (
    <Labelled label={label} error={fieldState.error}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {avatars.map(avatar => (
          <Pressable
            key={avatar}
            role="radio"
            aria-label={t(`pictures.${avatar}`)}
            aria-checked={avatar === field.value}
            onPress={() => field.onChange(avatar)}
            style={styles.cell}
          >
            <View
              style={[styles.ring, avatar === field.value && styles.chosen]}
            >
              <Medallion
                picture={avatar}
                size={52}
                fill={avatar === field.value ? 'parentTint' : 'page'}
              />
            </View>
          </Pressable>
        ))}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.tiny },
  cell: { width: '25%', alignItems: 'center' },
  ring: {
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.card,
  },
  chosen: { borderColor: colors.parent },
});
