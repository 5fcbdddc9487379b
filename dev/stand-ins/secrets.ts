import type { KeyValues } from '@/device/key-values';

export const secrets: KeyValues = {
  getItem: async (key) => localStorage.getItem(`secret:${key}`),
  setItem: async (key, value) => localStorage.setItem(`secret:${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`secret:${key}`),
};
