import type { ComponentType, ReactElement } from 'react';

import type { Scheme } from '@/constants/theme';
import type { Bounds } from '@/domain/bounds';
import type { Coordinates } from '@/domain/meal';
import type { Language } from '@/domain/settings';

export type MapboxAccess = { token: string; styles: Record<Language, Record<Scheme, string>> };
export type TileSource = { style: string; urlTemplate: string };

/** Drawn centred on its coordinates. A marker whose view changes must change its key. */
export type MapMarker = Coordinates & {
  key: string;
  label: string;
  view: ReactElement;
  onPress(): void;
};

export type MapSurfaceProps = {
  /** The map moves to show this whenever it is given another. */
  frame: Bounds;
  tiles: (TileSource & { cachedOnly: boolean }) | null;
  markers?: MapMarker[];
  /** A picture of a place, that takes no gestures. */
  still?: boolean;
  /** Fires once the map is ready, and after each move. */
  onSettle?(view: { bounds: Bounds; centre: Coordinates }): void;
  onPress?(at: Coordinates): void;
};

export type Maps = {
  /** The renderer. Null if this build lacks a key that it needs. */
  Surface: ComponentType<MapSurfaceProps> | null;
  /** The most degrees of longitude that the renderer can show at once. */
  widestView: number;
  mapbox: MapboxAccess | null;
  tileCache: { prune(): Promise<void>; clear(): Promise<void> };
};
