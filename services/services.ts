import { createStore } from 'zustand/vanilla';

import type { Device } from '@/device/device';
import { momentIn } from '@/domain/local-time';

import { createAccountServices } from './account';
import { createApi } from './api-client';
import { createChore } from './chore';
import { createCore } from './core';
import { createDrafts } from './drafts';
import { createImporter } from './importer';
import { createLocationTagger } from './location-tagger';
import { startNamingPlaces } from './place-names';
import { createReadCache } from './read-cache';
import { createShutter } from './shutter';
import { createTranslator } from './translator';
import type { Viewfinder } from './viewfinder';

export function createServices(device: Device, viewfinder: Viewfinder) {
  const core = createCore(device);
  const { i18n, language } = createTranslator(core);
  const readCache = createReadCache(core.stores.events);
  const tagger = createLocationTagger(core);
  const api = createApi(device.apiUrl);
  const { start: startAccount, ...accountServices } = createAccountServices(core, api);
  const diary = createStore<'opening' | 'open' | 'failed'>(() => 'opening');
  const erasures = createStore(() => 0);

  accountServices.account.onErased(() => {
    erasures.setState((count) => count + 1);
    readCache.removeQueries({ type: 'inactive' });
    return device.maps.tileCache.clear();
  });

  /** Opens the diary, and only then starts the work that goes on behind the screens. */
  const open = createChore(async () => {
    if (diary.getState() === 'open') return;
    try {
      await core.open();
      await startAccount();
    } catch {
      viewfinder.want(false);
      return diary.setState('failed');
    }
    diary.setState('open');
    // The first look at a time zone is slow, and should not fall on the first shot.
    momentIn(device.clock.timeZone(), device.clock.now());
    void startNamingPlaces(core, api, language);
    await device.maps.tileCache.prune();
  });
  void open();

  return {
    ...core,
    ...accountServices,
    diary: { state: diary, open },
    drafts: createDrafts(core, readCache),
    erasures,
    i18n,
    importer: createImporter(core),
    readCache,
    shutter: createShutter(core, tagger),
    tagger,
    viewfinder,
  };
}

export type Services = ReturnType<typeof createServices>;
