import type { Device } from '@/device/device';

import { createDatabase } from './database';
import { createDiaryEvents } from './diary-events';
import { createMealQueries } from './meal-queries';
import { createMealStore } from './meal-store';
import { createPhotoStore } from './photo-store';
import { createPlaceStore } from './place-store';
import { createSettingsStore } from './settings-store';

export function createStores(device: Device) {
  const db = createDatabase(device.openDatabase);
  const events = createDiaryEvents();
  return {
    db,
    events,
    meals: createMealStore(db, events, device),
    photos: createPhotoStore(db, events),
    places: createPlaceStore(db, events),
    queries: createMealQueries(db),
    settings: createSettingsStore(device.keyValues),
  };
}

export type Stores = ReturnType<typeof createStores>;
