import { photoPaths } from '@/domain/photo';
import { createImporter } from '@/services/importer';
import { createLocationTagger } from '@/services/location-tagger';
import { createShutter } from '@/services/shutter';

import { createTestPhone, sketch } from './test-phone';

/** Launches the app's capture services on a test phone. */
export function launchApp(phone = createTestPhone(), options = {}) {
  const { core, killed, sensorShowing } = phone.launch(options);
  const tagger = createLocationTagger(core);
  const shutter = createShutter(core, tagger);
  const shoot = (subject = 'rice') => {
    phone.now += 1;
    return shutter.press(sensorShowing(sketch(subject)));
  };
  const addMeal = async (details = {}) => core.stores.meals.edit((await shoot()).entry.id, details);
  const addMeals = async (count) => {
    for (let i = 0; i < count; i += 1) await shoot();
  };
  const importer = createImporter(core);
  return {
    ...core.stores,
    phone,
    core,
    killed,
    tagger,
    shutter,
    importer,
    shoot,
    addMeal,
    addMeals,
  };
}

export const storedMeals = (phone) =>
  phone.sqlite.prepare('select * from meals where deletedAt is null order by capturedAt').all();

export const storedFiles = (phone) => [...phone.files.keys(), ...phone.temporary.keys()].sort();

/** The files that a tidy phone holds: a photo and a thumbnail for each meal. */
export const finishedFiles = (phone) =>
  storedMeals(phone)
    .map((meal) => photoPaths(meal.photoId))
    .flatMap(({ photo, thumbnail }) => [photo, thumbnail])
    .sort();

/** Lets all work that waits on no timer run to its end. */
export const settle = () => new Promise(jest.requireActual('node:timers').setImmediate);
