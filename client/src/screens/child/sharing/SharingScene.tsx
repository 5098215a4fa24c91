import type { PictureName, Size } from '@unaga/core';
import { range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { AvatarPin } from '../../../components/AvatarPin';
import { Medallion } from '../../../components/Medallion';
import { Picture } from '../../../components/Picture';
import { Pop } from '../../../components/Pop';
import { Steppe } from '../../../components/Steppe';
import { colors, radius } from '../../../theme';

const DOTS = 8;

interface Props extends Size {
  avatar: PictureName;
  seen: boolean;
  dusk: boolean;
}

/** The explanation as a picture: the child hides behind a tree, or stands in the open with a trail to home. */
export function SharingScene({ width, height, avatar, seen, dusk }: Props) {
  const unit = Math.min(width / 390, height / 250);
  /** Measured from the middle of the lower edge. */
  const at = (across: number, up: number) => [
    styles.placed,
    { left: width / 2 + across * unit, bottom: up * unit },
  ];

  return (
    <View aria-hidden>
      <Steppe
        width={width}
        height={height}
        horizon={height - 105 * unit}
        furnished={false}
        mood={dusk ? 'dusk' : 'day'}
      />
      <View style={at(50, 8)}>
        <Picture name="ger" size={124 * unit} />
      </View>
      {!seen && (
        <Pop style={at(-110, 48)}>
          <View style={styles.peeking}>
            <Picture name={avatar} size={50 * unit} />
          </View>
        </Pop>
      )}
      <View style={at(-196, 14)}>
        <Picture name="deciduous-tree" size={116 * unit} />
      </View>
      {seen && (
        <>
          {range(DOTS).map(dot => (
            <Pop
              key={dot}
              delayMs={120 + dot * 50}
              style={[
                at(-16 + dot * 13, 96 + 44 * Math.sin(dot * 0.27)),
                styles.dot,
                { width: 7 * unit, height: 7 * unit },
              ]}
            >
              {null}
            </Pop>
          ))}
          <Pop style={at(-92, 16)}>
            <AvatarPin avatar={avatar} width={76 * unit} />
          </Pop>
          <Pop delayMs={120 + DOTS * 50} style={at(89, 112)}>
            <Medallion picture="red-heart" size={46 * unit} fill="card" />
          </Pop>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placed: { position: 'absolute' },
  peeking: { transform: [{ rotate: '24deg' }] },
  dot: { borderRadius: radius.round, backgroundColor: colors.parent },
});
