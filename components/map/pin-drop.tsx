import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { SwitchRow } from '@/components/ui/switch-row';
import { useAction } from '@/components/ui/use-action';
import { GUTTER } from '@/constants/theme';
import { useServices } from '@/context/services-context';
import { frameAround, WORLD } from '@/domain/bounds';
import type { Coordinates, MealEntry } from '@/domain/meal';
import { pinnedAt } from '@/domain/place';

import { MapView, useHasMap } from './map-view';
import { CentrePin } from './pin-view';

/** Sets a meal's location by hand. The pin stays in the middle while the map moves under it. */
export function PinDrop({ entry, start }: { entry: MealEntry; start: Coordinates | null }) {
  const { t } = useTranslation();
  const { drafts, tagger } = useServices();
  const navigation = useNavigation();
  const hasMap = useHasMap();
  const [frame, setFrame] = useState(start ? frameAround(start) : WORLD);
  const [view, setView] = useState({ bounds: frame, centre: start });
  // Only a location set by hand can have a typed name, and that must not go unasked.
  const ownName = entry.locationSource === 'manual' ? entry.placeName : null;
  const [keepName, setKeepName] = useState(true);

  function drop(spot: Coordinates) {
    drafts.stage(entry.id, pinnedAt(entry, spot, ownName !== null && keepName));
    navigation.goBack();
  }

  const locate = useAction(async () => {
    const here = await tagger.here();
    if (hasMap) setFrame(frameAround(here));
    else if (navigation.isFocused()) drop(here);
  }, t('place.noFix'));

  const { bounds, centre } = view;
  return (
    <>
      <MapView
        frame={frame}
        onSettle={setView}
        onPress={(at) => setFrame(frameAround(at, bounds.east - bounds.west))}
      >
        <CentrePin />
      </MapView>
      <View style={styles.actions}>
        {hasMap ? (
          <Text variant="caption" color="muted" centered>
            {t('place.pickHint')}
          </Text>
        ) : (
          <Banner icon="map-outline" text={t('map.unavailable')} />
        )}
        {ownName ? (
          <SwitchRow
            on={keepName}
            label={t('place.keepName', { name: ownName })}
            onPress={() => setKeepName(!keepName)}
          />
        ) : null}
        <Button
          kind="soft"
          icon="locate"
          label={t('place.useCurrent')}
          busy={locate.busy}
          onPress={() => locate.run()}
        />
        {hasMap && (
          <Button
            label={t('place.confirm')}
            disabled={!centre || locate.busy}
            onPress={() => centre && drop(centre)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ actions: { gap: 10, padding: GUTTER } });
