type PermissionAnswer = { granted: boolean; canAskAgain: boolean };

export type Permission = {
  check(): Promise<PermissionAnswer>;
  /** Shows the system's prompt, if the system still will. */
  request(): Promise<PermissionAnswer>;
};
