import 'leaflet/dist/leaflet.css';

import { divIcon, type LatLngBoundsLiteral, type Map } from 'leaflet';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { MapContainer, Marker, TileLayer, useMapEvents } from 'react-leaflet';

import { TOUCH_TARGET } from '@/constants/theme';
import type { MapMarker, MapSurfaceProps } from '@/device/maps/types';
import type { Bounds } from '@/domain/bounds';

const GRID_TILE = `data:image/svg+xml,${encodeURIComponent(
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 4 4"><path d="M0 .5h4m-4 1h4m-4 1h4m-4 1h4M.5 0v4m1-4v4m1-4v4m1-4v4" stroke="gray" stroke-opacity=".2" stroke-width=".02"/></svg>',
)}`;

const cornersOf = ({ west, south, east, north }: Bounds): LatLngBoundsLiteral => [
  [south, west],
  [north, east],
];

function viewOf(map: Map) {
  const shown = map.getBounds();
  const { lat, lng } = map.getCenter();
  return {
    centre: { lat, lng },
    bounds: {
      west: shown.getWest(),
      south: shown.getSouth(),
      east: shown.getEast(),
      north: shown.getNorth(),
    },
  };
}

function LeafletMarker({ marker: { lat, lng, label, view, onPress } }: { marker: MapMarker }) {
  const [html] = useState(() => document.createElement('div'));
  const [icon] = useState(() =>
    divIcon({ html, className: '', iconSize: [TOUCH_TARGET, TOUCH_TARGET] }),
  );
  return (
    <Marker position={[lat, lng]} icon={icon} eventHandlers={{ click: onPress }}>
      {createPortal(
        <div role="img" aria-label={label}>
          {view}
        </div>,
        html,
      )}
    </Marker>
  );
}

function Steering({ frame, onSettle, onPress }: MapSurfaceProps) {
  const map = useMapEvents({
    moveend: ({ target }) => onSettle?.(viewOf(target)),
    click: ({ latlng: { lat, lng } }) => onPress?.({ lat, lng }),
  });
  useEffect(() => void map.fitBounds(cornersOf(frame), { animate: false }), [map, frame]);
  return null;
}

export function LeafletMap(props: MapSurfaceProps) {
  const { frame, tiles, markers = [], still } = props;
  return (
    <div inert={still} style={{ position: 'absolute', inset: 0, isolation: 'isolate' }}>
      <MapContainer
        bounds={cornersOf(frame)}
        maxZoom={20}
        zoomSnap={0}
        zoomControl={false}
        attributionControl={false}
        style={{ height: '100%', background: 'none' }}
      >
        <TileLayer maxZoom={20} url={tiles && !tiles.cachedOnly ? tiles.urlTemplate : GRID_TILE} />
        <Steering {...props} />
        {markers.map((marker) => (
          <LeafletMarker key={marker.key} marker={marker} />
        ))}
      </MapContainer>
    </div>
  );
}
