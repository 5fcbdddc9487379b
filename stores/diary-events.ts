import mitt from 'mitt';

type Events = {
  /** Something that screens show has changed. */
  changed: void;
  /** This phone has something new for the server. */
  written: void;
};

export function createDiaryEvents() {
  const emitter = mitt<Events>();
  return {
    on(event: keyof Events, listener: () => void) {
      emitter.on(event, listener);
      return () => emitter.off(event, listener);
    },
    changed: () => emitter.emit('changed'),
    written() {
      emitter.emit('changed');
      emitter.emit('written');
    },
  };
}

export type DiaryEvents = ReturnType<typeof createDiaryEvents>;
