import { en } from './en';
import { ko } from './ko';

type Reworded<T> = { [Key in keyof T]: T[Key] extends string ? string : Reworded<T[Key]> };

/** Every English key, so that a missing translation is a type error. */
export type Translation = Reworded<typeof en>;

export const resources = { en: { translation: en }, ko: { translation: ko } };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: (typeof resources)['en'];
  }
}
