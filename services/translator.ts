import { createInstance } from 'i18next';

import { resolveLanguage } from '@/domain/settings';
import { resources } from '@/locales/resources';

import type { Core } from './core';

/** An i18next that follows the language setting, and the system's language on each return. */
export function createTranslator({ device, stores, presence }: Core) {
  const language = () =>
    resolveLanguage(stores.settings.state.getState().language, device.languages());
  const i18n = createInstance();
  // Translations are drawn as text, never as markup, so escaping would only garble them.
  void i18n.init({
    resources,
    lng: language(),
    initAsync: false,
    interpolation: { escapeValue: false },
  });

  function follow() {
    if (i18n.language !== language()) void i18n.changeLanguage(language());
  }
  stores.settings.state.subscribe(follow);
  presence.onForeground(follow);

  return { i18n, language };
}
