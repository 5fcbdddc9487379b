import type { System } from '@/device/system';

export const system: System = {
  openSettings: async () =>
    alert(
      'A phone opens its Settings here. In a browser, use the site settings in the address bar.',
    ),
  applyTheme(theme) {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  },
  interceptBack(handler) {
    const onKey = (event: KeyboardEvent) => event.key === 'Escape' && handler();
    addEventListener('keydown', onKey, true);
    return () => removeEventListener('keydown', onKey, true);
  },
};
