import { getCalendars } from 'expo-localization';

export type Clock = {
  now(): number;
  /** The system's zone at this moment, by its IANA name. */
  timeZone(): string;
};

export const clock: Clock = {
  now: () => Date.now(),
  timeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
