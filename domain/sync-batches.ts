/** The most rows that sync handles in one stretch, so that a shot never waits long behind it. */
export const ROWS_PER_STEP = 100;

/** Few enough that meals reach other devices while a long upload goes on. */
export const UPLOADS_PER_PUSH = 24;

export const inBatches = <Item>(items: Item[], size = ROWS_PER_STEP): Item[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
