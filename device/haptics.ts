import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

export type Haptics = Record<'shutter' | 'select' | 'error', () => void>;

// A phone with no motor rejects, and nothing depends on a haptic.
const play = (haptic: Promise<void>) => void haptic.catch(() => {});

export const haptics: Haptics = {
  shutter: () => play(impactAsync(ImpactFeedbackStyle.Medium)),
  select: () => play(selectionAsync()),
  error: () => play(notificationAsync(NotificationFeedbackType.Error)),
};
