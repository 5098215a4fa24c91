import type { PictureName } from '@unaga/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Picture } from '../../components/Picture';
import { Pop } from '../../components/Pop';
import { colors, radius } from '../../theme';
import type { Cue } from '../trial/cue';

export const cueColors = {
  watch: { borderColor: colors.sun, backgroundColor: colors.tileYellow },
  tap: { borderColor: colors.child, backgroundColor: colors.childTint },
  hold: { borderColor: colors.amber, backgroundColor: colors.card },
} satisfies Record<Cue, ViewStyle>;

const cuePictures = {
  watch: 'eyes',
  tap: 'pointer',
  hold: 'raised-hand',
} satisfies Record<Cue, PictureName>;

interface Props {
  cue: Cue;
  size: number;
  style?: StyleProp<ViewStyle>;
}

export function CueBadge({ cue, size, style }: Props) {
  const { t } = useTranslation();

  return (
    <Pop key={cue}>
      <View
        role="img"
        aria-label={t(`player.cue.${cue}`)}
        style={[
          styles.badge,
          cueColors[cue],
          { width: size, height: size, borderWidth: Math.round(size / 16) },
          style,
        ]}
      >
        <Picture name={cuePictures[cue]} size={size * 0.64} />
      </View>
    </Pop>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
