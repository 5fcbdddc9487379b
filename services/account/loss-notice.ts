/**
 * The unsynced changes that the user was last told of. It keeps which they were, since one may
 * sync and another be made while the confirmation is open, and leave the count as it was.
 */
export function createLossNotice() {
  let announced = new Set<string>();

  function announce(changes: string[]): number {
    announced = new Set(changes);
    return announced.size;
  }

  return {
    announce,
    count: () => announced.size,

    /** Whether the user knows of them all. If not, they become the ones to tell of. */
    covers(changes: string[]): boolean {
      const known = changes.every((change) => announced.has(change));
      announce(changes);
      return known;
    },
  };
}
