import { useStore } from 'zustand';

import { useServices } from '@/context/services-context';

export const useForeground = () => useStore(useServices().presence.state, (now) => now.foreground);

export const useOnline = () => useStore(useServices().presence.state, (now) => now.online);
