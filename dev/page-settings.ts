import Constants from 'expo-constants';

/** From the page's address, or else from the environment that the page was built in. */
export const pageSetting = (
  name: 'apiPort' | 'baseline' | 'mapboxToken' | 'sample',
): string | null =>
  new URLSearchParams(location.search).get(name) ?? Constants.expoConfig?.extra?.[name] ?? null;
