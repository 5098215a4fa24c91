import type { Photo } from '@unaga/core/exercises/visual-memory/seenIt';
import { range } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { Icon } from '../../../components/Icon';
import { Pop } from '../../../components/Pop';
import { squareAt } from '../../../player/views/Field';
import { FieldPanel } from '../../../player/views/FieldPanel';
import { Hinged } from './Hinged';
import { photoName, PhotoPrint } from './PhotoPrint';

const PAGE = { x: 30, y: 92, width: 254, height: 254 };
const CENTRE = { x: PAGE.x + PAGE.width / 2, y: PAGE.y + PAGE.height / 2 };
const PRINT = 212;
const LEATHER = '#B8324F';
const GOLD = '#FFD97A';

const Pages = memo(({ scale }: { scale: number }) => (
  <FieldPanel scale={scale}>
    <Rect x={16} y={86} width={274} height={274} rx={16} fill="#8A2139" />
    <Rect {...PAGE} y={PAGE.y + 7} rx={10} fill="#E6D3AE" />
    <Rect {...PAGE} rx={10} fill="#F6E8CA" />
    <Path
      d={range(5)
        .map(band => `M19 ${122 + band * 50}h7`)
        .join('')}
      stroke={GOLD}
      strokeWidth={4}
      strokeLinecap="round"
    />
  </FieldPanel>
));

const Cover = memo(({ size }: { size: number }) => (
  <>
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={4} fill={LEATHER} />
      <Path
        d="M16 8h68v8h8v68h-8v8H16v-8H8V16h8zM50 18l32 32-32 32-32-32z"
        fill="none"
        stroke={GOLD}
        strokeWidth={1.4}
        strokeLinejoin="round"
      />
      <Circle cx={50} cy={50} r={17} fill={GOLD} />
    </Svg>
    <View style={styles.badge}>
      <Icon name="camera" size={size * 0.2} color="parent" />
    </View>
  </>
));

/** Lies open at a photo, or shut without one. */
export function Album({ photo, scale }: { photo?: Photo; scale: number }) {
  const { t } = useTranslation();
  const name = photo && photoName(t, photo);

  return (
    <>
      <Pages scale={scale} />
      {photo && (
        <Pop key={name} style={squareAt(CENTRE, PRINT, scale)}>
          <View accessible role="img" aria-label={name}>
            <PhotoPrint photo={photo} size={PRINT * scale} />
          </View>
        </Pop>
      )}
      <Hinged
        open={photo !== undefined}
        edge={0.02}
        style={squareAt(CENTRE, PAGE.width, scale)}
      >
        <Cover size={PAGE.width * scale} />
      </Hinged>
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
