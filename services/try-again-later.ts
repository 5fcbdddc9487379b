/** The `catch` for work that the database remembers, and that its next trigger takes up again. */
export function tryAgainLater() {}
