import { isEqual } from 'es-toolkit';
import { Fragment, useEffect, useRef } from 'react';
import type * as Maps from 'react-native-maps';
import type { MapProps } from '../location';

const MAP_STYLE = { flex: 1 };
const BOTTOM_CENTRE = { x: 0.5, y: 1 };

/** Null without a key, since Google's map would then crash the app on both systems. */
export function createMapView(maps: typeof Maps, key = '') {
  const { default: GoogleMap, Marker, Circle } = maps;

  function MapView({ region, pins, onTilesDrawn }: MapProps) {
    const map = useRef<Maps.default>(null);
    const previousRegion = useRef(region);

    // Skips the mount: `initialRegion` covers it, and the native view may still have no size to fit a region into.
    useEffect(() => {
      if (!isEqual(previousRegion.current, region)) {
        previousRegion.current = region;
        map.current?.animateToRegion(region);
      }
    }, [region]);

    return (
      <GoogleMap
        ref={map}
        provider="google"
        style={MAP_STYLE}
        initialRegion={region}
        onMapLoaded={onTilesDrawn}
        userInterfaceStyle="light"
        // Android's toolbar leads out of the app.
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        rotateEnabled={false}
        pitchEnabled={false}
      >
        {pins.map((pin, index) => {
          const coordinate = { latitude: pin.lat, longitude: pin.lng };
          return (
            <Fragment key={pin.id}>
              <Circle
                center={coordinate}
                radius={pin.accuracyM}
                fillColor={pin.halo}
                strokeColor={pin.halo}
              />
              <Marker
                // Android caches `drawing` as a bitmap, so the marker remounts when its name, time or staleness changes.
                key={pin.label}
                coordinate={coordinate}
                anchor={BOTTOM_CENTRE}
                zIndex={index}
                accessibilityLabel={pin.label}
                onPress={pin.onPress}
              >
                {pin.drawing}
              </Marker>
            </Fragment>
          );
        })}
      </GoogleMap>
    );
  }

  return key.trim() ? MapView : null;
}
