import { Fragment, useEffect, useRef } from 'react';
import type * as Maps from 'react-native-maps';
import type { MapProps } from '../location';

const MAP_STYLE = { flex: 1 };
const TIP = { x: 0.5, y: 1 };

/** Null without a key, since Google's map would then crash the app on both systems. */
export function createMapView(maps: typeof Maps, key = '') {
  const { default: GoogleMap, Marker, Circle } = maps;

  function MapView({ region, pins, onTilesDrawn }: MapProps) {
    const map = useRef<Maps.default>(null);
    const { latitude, longitude, latitudeDelta, longitudeDelta } = region;

    useEffect(() => {
      map.current?.animateToRegion({
        latitude,
        longitude,
        latitudeDelta,
        longitudeDelta,
      });
    }, [latitude, longitude, latitudeDelta, longitudeDelta]);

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
        {pins.map((pin, layer) => {
          const place = { latitude: pin.lat, longitude: pin.lng };
          return (
            <Fragment key={pin.id}>
              <Circle
                center={place}
                radius={pin.accuracyM}
                fillColor={pin.halo}
                strokeColor={pin.halo}
              />
              <Marker
                // The map keeps a snapshot of the drawing, so a pin that changes colour is made anew.
                key={pin.halo}
                coordinate={place}
                anchor={TIP}
                zIndex={layer}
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
