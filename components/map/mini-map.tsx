import { StyleSheet } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { frameAround } from '@/domain/bounds';
import type { Coordinates } from '@/domain/meal';

import { MapView } from './map-view';
import { CentrePin } from './pin-view';

export function MiniMap({ lat, lng }: Coordinates) {
  return (
    <MapView still frame={frameAround({ lat, lng })} style={styles.map}>
      <CentrePin />
    </MapView>
  );
}

const styles = StyleSheet.create({ map: { height: 180, borderRadius: RADIUS.photo } });
