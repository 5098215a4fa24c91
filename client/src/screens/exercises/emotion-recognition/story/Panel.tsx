import { isEqual, range } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Picture } from '../../../../components/Picture';
import { squareAt } from '../../../../player/views/Field';
import { colors, radius } from '../../../../theme';
import { MixedFace, wholeFace } from '../face/Face';
import { Mask } from '../face/Mask';
import { Strokes } from '../face/Strokes';
import { PANEL, type Cutout, type Subject } from './cutouts';
import { armOf, sketches } from './sketches';

function Drawing({ subject, size }: { subject: Subject; size: number }) {
  if (typeof subject === 'string') {
    return <Picture name={subject} size={size} />;
  }
  if ('person' in subject) {
    const { look, ...who } = subject;
    return <MixedFace {...(look && wholeFace(look))} {...who} size={size} />;
  }
  if ('mask' in subject) {
    return <Mask feeling={subject.mask} size={size} />;
  }
  if ('half' in subject) {
    return (
      <View style={[styles.half, subject.half === 'right' && styles.rightHalf]}>
        <Picture name={subject.of} size={size} />
      </View>
    );
  }
  return (
    <Svg width={size} height={size} viewBox="0 0 32 32" aria-hidden>
      <Strokes
        of={
          'armOf' in subject ? armOf(subject.armOf) : sketches[subject.sketch]
        }
      />
    </Svg>
  );
}

interface Props {
  cutouts: Cutout[];
  /** Counted in dots, for those who know no digits. */
  number: number;
  scale: number;
}

function Frame({ cutouts, number, scale }: Props) {
  return (
    <View
      style={[
        styles.panel,
        { width: PANEL.width * scale, height: PANEL.height * scale },
      ]}
    >
      <View style={styles.ground} />
      {cutouts.map(([subject, x, y, size, turn = 0], layer) => (
        <View
          key={layer}
          style={[
            squareAt({ x, y }, size, scale),
            { transform: [{ rotate: `${turn}deg` }] },
          ]}
        >
          <Drawing subject={subject} size={size * scale} />
        </View>
      ))}
      <View style={styles.dots}>
        {range(number).map(dot => (
          <View key={dot} style={[styles.dot, { width: 5.5 * scale }]} />
        ))}
      </View>
    </View>
  );
}

/** One picture of a story. */
export const Panel = memo(Frame, isEqual);

const styles = StyleSheet.create({
  panel: {
    borderRadius: radius.small - 3,
    overflow: 'hidden',
    backgroundColor: colors.sky,
  },
  ground: { marginTop: 'auto', height: '27%', backgroundColor: '#CFEDC4' },
  half: { width: '50%', overflow: 'hidden' },
  rightHalf: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  dots: {
    position: 'absolute',
    top: 0,
    left: 0,
    flexDirection: 'row',
    gap: 2,
    padding: 4,
    borderBottomRightRadius: 8,
    backgroundColor: colors.card,
  },
  dot: {
    aspectRatio: 1,
    borderRadius: radius.round,
    backgroundColor: colors.quiet,
  },
});
