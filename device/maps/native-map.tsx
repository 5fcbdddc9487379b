import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, UrlTile, type Region } from 'react-native-maps';

import type { Bounds } from '@/domain/bounds';

import { tileCachePath } from './tile-cache';
import type { MapMarker, MapSurfaceProps } from './types';

const TILE_FRESH_SECONDS = 7 * 24 * 3600;
const CENTRED = { x: 0.5, y: 0.5 };

const regionOf = ({ west, south, east, north }: Bounds): Region => ({
  latitude: (south + north) / 2,
  longitude: (west + east) / 2,
  latitudeDelta: north - south,
  longitudeDelta: east - west,
});

function viewOf({ latitude: lat, longitude: lng, latitudeDelta, longitudeDelta }: Region) {
  // Android's delta is negative across the date line.
  const [height, width] = [
    latitudeDelta / 2,
    (longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta) / 2,
  ];
  return {
    centre: { lat, lng },
    bounds: { west: lng - width, east: lng + width, south: lat - height, north: lat + height },
  };
}

function NativeMarker({ marker: { lat, lng, label, view, onPress } }: { marker: MapMarker }) {
  // Android redraws a tracked marker many times a second, so it is tracked only until it is drawn.
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(true), 500);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={CENTRED}
      accessibilityLabel={label}
      accessibilityRole="button"
      tracksViewChanges={!drawn}
      stopPropagation
      onPress={onPress}
    >
      {view}
    </Marker>
  );
}

export function NativeMap({
  frame,
  tiles,
  markers = [],
  still,
  onSettle,
  onPress,
}: MapSurfaceProps) {
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);

  const moveTo = useEffectEvent((region: Region) => {
    map.current?.animateToRegion(region, 300);
    // iOS reports the end of this move only if MapKit chose to animate it.
    onSettle?.(viewOf(region));
  });
  useEffect(() => {
    if (ready) moveTo(regionOf(frame));
  }, [ready, frame]);

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={regionOf(frame)}
      // Android hides Google's map this way; iOS hides Apple's through the tile layer.
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      scrollEnabled={!still}
      zoomEnabled={!still}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={(region) => onSettle?.(viewOf(region))}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action !== 'marker-press')
          onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
      }}
    >
      {tiles && (
        <UrlTile
          // Android mishandles a path that changes while mounted, and neither retries a missed tile.
          key={`${tiles.style} ${tiles.cachedOnly}`}
          urlTemplate={tiles.urlTemplate}
          tileSize={512}
          tileCachePath={tileCachePath(tiles.style)}
          tileCacheMaxAge={TILE_FRESH_SECONDS}
          offlineMode={tiles.cachedOnly}
          shouldReplaceMapContent
        />
      )}
      {markers.map((marker) => (
        <NativeMarker key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
}
