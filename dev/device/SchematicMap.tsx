import { useEffect, useEffectEvent, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from '../../client/src/components/Text';
import type { MapProps } from '../../client/src/device/location';
import { colors, radius, space } from '../../client/src/theme';
import { SchematicGround } from './SchematicGround';

const METRES_PER_DEGREE = 111_320;

/** Draws the pins to scale and loads nothing. */
function SchematicMap({
  region,
  pins,
  onTilesDrawn,
  blank = false,
}: MapProps & { blank?: boolean }) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const announce = useEffectEvent(onTilesDrawn);
  useEffect(() => {
    if (!blank) {
      announce();
    }
  }, [blank]);

  const narrowing = Math.cos((region.latitude * Math.PI) / 180);
  const perDegree = Math.min(
    height / region.latitudeDelta,
    width / (region.longitudeDelta * narrowing),
  );
  const spotOf = (lat: number, lng: number) => ({
    x: width / 2 + (lng - region.longitude) * narrowing * perDegree,
    y: height / 2 - (lat - region.latitude) * perDegree,
  });

  return (
    <View
      testID="map"
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {!blank && (
        <SchematicGround
          {...spotOf(Math.round(region.latitude), Math.round(region.longitude))}
        />
      )}
      {pins.map(pin => {
        const { x: left, y: top } = spotOf(pin.lat, pin.lng);
        const across = (2 * pin.accuracyM * perDegree) / METRES_PER_DEGREE;
        return (
          <View key={pin.id} style={[styles.spot, { left, top }]}>
            <View
              style={[
                styles.halo,
                { width: across, height: across, backgroundColor: pin.halo },
              ]}
            />
            <Pressable
              role="button"
              aria-label={pin.label}
              onPress={pin.onPress}
              style={styles.pin}
            >
              {pin.drawing}
            </Pressable>
          </View>
        );
      })}
      {!blank && (
        <Text variant="caption" color="quiet" style={styles.credit}>
          Preview: not real streets
        </Text>
      )}
    </View>
  );
}

const BlankMap = (props: MapProps) => <SchematicMap {...props} blank />;

/** `?map=none` shows a build without a key, and `?map=blank` a map whose tiles never come. */
export function browserMap() {
  const asked = new URLSearchParams(location.search).get('map');
  return asked === 'none' ? null : asked === 'blank' ? BlankMap : SchematicMap;
}

const styles = StyleSheet.create({
  spot: {
    position: 'absolute',
    width: 0,
    height: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: { borderRadius: '50%', pointerEvents: 'none' },
  pin: { position: 'absolute', bottom: 0 },
  credit: {
    position: 'absolute',
    left: space.gap,
    bottom: space.small,
    paddingHorizontal: space.small,
    borderRadius: radius.small,
    backgroundColor: colors.card,
    fontSize: 11,
  },
});
