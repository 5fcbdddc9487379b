import { createContext, use, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useColorScheme } from 'react-native';

import { COLORS, FONT_SCALE, type Colors, type Scheme } from '@/constants/theme';
import type { Language } from '@/domain/settings';

import { useServices, useSetting } from './services-context';

type Theme = { scheme: Scheme; colors: Colors; language: Language; fontScale: number };

const ThemeContext = createContext<Theme>({
  scheme: 'light',
  colors: COLORS.light,
  language: 'en',
  fontScale: 1,
});

export function ThemeProvider({ children }: { children: ReactNode }) {
  const { system } = useServices().device;
  const choice = useSetting('theme');
  const fontScale = FONT_SCALE[useSetting('fontScale')];
  const language = useTranslation().i18n.language as Language;
  const systemScheme = useColorScheme();
  const scheme = (choice === 'system' ? systemScheme : choice) === 'dark' ? 'dark' : 'light';

  useEffect(() => system.applyTheme(choice), [system, choice]);

  return (
    <ThemeContext value={{ scheme, colors: COLORS[scheme], language, fontScale }}>
      {children}
    </ThemeContext>
  );
}

export const useTheme = () => use(ThemeContext);

/** Makes a hook that gives the style sheet for the theme in use. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
) {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = (scheme: Scheme) =>
    (sheets[scheme] ??= StyleSheet.create(build(COLORS[scheme])));
  return function useStyles() {
    return sheetFor(useTheme().scheme);
  };
}
