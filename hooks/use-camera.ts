import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices, useSetting } from '@/context/services-context';

import { useForeground } from './use-presence';

/** Keeps the camera on while its screen is in view. Gives the reason if it can't be on. */
export function useCamera() {
  const { presence, shutter, viewfinder } = useServices();
  const flash = useSetting('flash');
  const [focused, foreground] = [useIsFocused(), useForeground()];
  // Releasing the camera in mid-shot would lose the photo.
  const wanted = useStore(shutter.state, ({ busy }) => busy || (focused && foreground));

  useEffect(() => {
    viewfinder.want(wanted);
    return () => viewfinder.want(false);
  }, [viewfinder, wanted]);
  useEffect(() => viewfinder.setFlash(flash), [viewfinder, flash]);
  useEffect(() => presence.onForeground(viewfinder.checkPermission), [presence, viewfinder]);

  return useStore(viewfinder.state, ({ allowed, fault }) => (allowed === false ? 'denied' : fault));
}
