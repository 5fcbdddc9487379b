import { createStore } from 'zustand/vanilla';

import type { PreviewProps, Sensor } from '@/device/camera';
import type { Permission } from '@/device/permission';

const START_TIMEOUT_MS = 10_000;
const FIRST_FRAMES_MS = 200;
const MAX_MAGNIFICATION = 5;

export type CameraFault = 'failed' | 'unanswered';

type State = Pick<PreviewProps, 'facing' | 'flash' | 'magnification'> & {
  /** Null until the system has answered. */
  allowed: boolean | null;
  wanted: boolean;
  fault: CameraFault | null;
  /** Set for as long as the preview is mounted. */
  sensor: Sensor | null;
  live: boolean;
  /** The camera has shown frames since launch, so heavy libraries may load without delaying it. */
  warm: boolean;
};

/** The camera's state. It needs no other service, so that it can start before all of them. */
export function createViewfinder(permission: Permission) {
  const state = createStore<State>(() => ({
    allowed: null,
    wanted: true,
    fault: null,
    sensor: null,
    live: false,
    warm: false,
    facing: 'back',
    flash: false,
    magnification: 1,
  }));
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** Applies a change, and then a later one unless something else happens first. */
  function move(now: Partial<State>, later?: { ms: number; change: Partial<State> }) {
    clearTimeout(timer);
    state.setState(now);
    if (later) timer = setTimeout(() => state.setState(later.change), later.ms);
  }

  async function isAllowed(mayPrompt: boolean) {
    const known = await permission.check();
    const prompting = mayPrompt && !known.granted && known.canAskAgain;
    return (prompting ? await permission.request() : known).granted;
  }

  return {
    state,

    async checkPermission({ mayPrompt = false } = {}) {
      state.setState({ allowed: await isAllowed(mayPrompt).catch(() => false) });
    },

    attach(sensor: Sensor | null) {
      if (sensor) move({ sensor }, { ms: START_TIMEOUT_MS, change: { fault: 'failed' } });
      else move({ sensor, live: false });
    },
    ready() {
      if (state.getState().sensor)
        move({ live: true }, { ms: FIRST_FRAMES_MS, change: { warm: true } });
    },
    fail: (fault: CameraFault) => state.setState({ fault }),

    /** Turns the camera on or off. Once it is off, the next start is a fresh try. */
    want: (wanted: boolean) =>
      state.setState(wanted ? { wanted } : { wanted, fault: null, magnification: 1 }),
    retry: () => state.setState({ fault: null }),

    setFlash: (flash: boolean) => state.setState({ flash }),
    switchCamera: () =>
      state.setState(({ facing }) => ({
        facing: facing === 'back' ? 'front' : 'back',
        magnification: 1,
      })),
    resetZoom: () => state.setState({ magnification: 1 }),
    zoomBy: (factor: number) =>
      state.setState(({ magnification }) => ({
        magnification: Math.min(MAX_MAGNIFICATION, Math.max(1, magnification * factor)),
      })),
  };
}

export type Viewfinder = ReturnType<typeof createViewfinder>;
