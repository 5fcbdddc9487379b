import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ErrorPage } from '@/components/ui/error-page';
import { Fill } from '@/components/ui/layout';
import { Loading } from '@/components/ui/spinner';
import { useTabBarClearance } from '@/components/ui/tab-bar';
import { RADIUS } from '@/constants/theme';
import type { Bounds } from '@/domain/bounds';
import type { MealFilter } from '@/domain/meal-query';
import type { Pin, Pins } from '@/domain/pins';
import { usePins } from '@/hooks/use-map';

import { MapView } from './map-view';
import { PinView } from './pin-view';
import { SpotMeals } from './spot-meals';

function PinnedMap({ filter, pins, width }: { filter: MealFilter; pins: Pins; width: number }) {
  const { t } = useTranslation();
  const marginBottom = useTabBarClearance();
  const [view, setView] = useState<Bounds | null>(null);
  const [spot, setSpot] = useState<{ key: string; bounds: Bounds } | null>(null);
  // A tap on a cluster overrides the fitted frame, until the pins need another.
  const [zoomed, setZoomed] = useState<{ from: Bounds; to: Bounds } | null>(null);

  function press(pin: Pin) {
    const action = pin.action();
    if ('spot' in action) return setSpot({ key: pin.key, bounds: action.spot });
    setSpot(null);
    setZoomed({ from: pins.frame, to: action.zoomTo });
  }

  const markers = (view ? pins.within(view, width) : []).map((pin) => ({
    ...pin,
    label: t('map.pins', { count: pin.count }),
    view: <PinView count={pin.count} />,
    onPress: () => press(pin),
  }));

  return (
    <MapView
      frame={zoomed?.from === pins.frame ? zoomed.to : pins.frame}
      markers={markers}
      onSettle={({ bounds }) => setView(bounds)}
      onPress={() => setSpot(null)}
      // Clear of the tab bar, which would cover the map's own logo and legal link.
      style={[styles.map, { marginBottom }]}
    >
      {spot && (
        <SpotMeals
          key={spot.key}
          filter={{ ...filter, place: spot.bounds }}
          onClose={() => setSpot(null)}
        />
      )}
    </MapView>
  );
}

type Props = { filter: MealFilter; renderEmpty(filter: MealFilter): ReactNode };

export function MealMap({ filter, renderEmpty }: Props) {
  const { data, isError, refetch } = usePins(filter);
  const [width, setWidth] = useState(0);

  function content() {
    if (isError) return <ErrorPage kind="diaryError" onRetry={refetch} />;
    if (!data || width === 0) return <Loading />;
    return data.pins.count > 0 ? <PinnedMap {...data} width={width} /> : renderEmpty(data.filter);
  }

  // A hidden tab measures 0, and should keep its place on the map.
  return (
    <Fill onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      {content()}
    </Fill>
  );
}

const styles = StyleSheet.create({
  map: { marginTop: 4, borderRadius: RADIUS.panel },
});
