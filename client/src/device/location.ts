import type { Fix } from '@unaga/core';
import type { ReactElement } from 'react';

export type LocationAccess = 'refused' | 'inFront' | 'always';

export interface Locator {
  /** Never asks. */
  access(): Promise<LocationAccess>;
  /** Settles when the question is answered, or at once if the system no longer asks it. */
  ask(): Promise<LocationAccess>;
  /** The second question, on a system that asks separately about the background. */
  askForAlways(): Promise<LocationAccess>;
  /** Null if the device cannot tell where it is in good time. */
  locate(): Promise<Fix | null>;
  /** Keeps the app running behind others, on a system that needs it. Returns the way to stop. */
  stayAwake(): () => void;
  openSettings(): void;
}

export interface MapRegion {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

export interface MapPin extends Pick<Fix, 'lat' | 'lng' | 'accuracyM'> {
  id: string;
  label: string;
  /** A single fixed-size view with `collapsable={false}`, anchored at its bottom centre. */
  drawing: ReactElement;
  /** Of the circle within which the child is. */
  halo: string;
  onPress(): void;
}

/** A map fills its parent. */
export interface MapProps {
  /** The map moves here whenever this changes, and can be dragged away in between. */
  region: MapRegion;
  /** Later ones lie on top. */
  pins: MapPin[];
  onTilesDrawn(): void;
}
