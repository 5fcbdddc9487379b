export const LANGUAGES = ['en', 'ko'] as const;
export type Language = (typeof LANGUAGES)[number];

export type Settings = {
  theme: 'system' | 'light' | 'dark';
  fontScale: 's' | 'm' | 'l' | 'xl';
  language: 'system' | Language;
  autoLocation: boolean;
  /** The camera offers auto location once, after the first meal. */
  locationOffered: boolean;
  flash: boolean;
  lastSyncAt: string | null;
};

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  fontScale: 'm',
  language: 'system',
  autoLocation: false,
  locationOffered: false,
  flash: false,
  lastSyncAt: null,
};

/** The chosen language, or the first of the system's languages that Bapsnap speaks. */
export function resolveLanguage(choice: Settings['language'], system: readonly string[]): Language {
  if (choice !== 'system') return choice;
  return system.find((code): code is Language => LANGUAGES.some((known) => known === code)) ?? 'en';
}
