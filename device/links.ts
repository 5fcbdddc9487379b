import { Linking, Platform } from 'react-native';

import type { Coordinates } from '@/domain/meal';

/** Each rejects if no app takes the link. */
export type Links = {
  open(url: string): Promise<void>;
  directions(to: Coordinates): Promise<void>;
};

export const links: Links = {
  open: (url) => Linking.openURL(url),
  directions({ lat, lng }) {
    const spot = `${lat.toFixed(6)},${lng.toFixed(6)}`;
    return Linking.openURL(
      Platform.OS === 'android' ? `geo:${spot}?q=${spot}` : `https://maps.apple.com/?daddr=${spot}`,
    );
  },
};
