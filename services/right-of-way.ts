// Longer than the gap between the shots of a burst.
const AFTERGLOW_MS = 1000;

/** Lets the shutter go first: background work asks before each step, and waits out a burst. */
export function createRightOfWay(afterglowMs = AFTERGLOW_MS) {
  let latest: Promise<unknown> = Promise.resolve();

  return {
    take(shot: Promise<unknown>) {
      latest = shot.then(() => new Promise((resolve) => setTimeout(resolve, afterglowMs)));
    },

    async giveWay() {
      let awaited;
      do await (awaited = latest);
      while (awaited !== latest);
    },
  };
}

export type RightOfWay = ReturnType<typeof createRightOfWay>;
