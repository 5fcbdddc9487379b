import type { ErrorReply } from '@/domain/wire';

/** A request that the backend turns down. Its message goes to the caller. */
export class Refusal extends Error {
  readonly reason: ErrorReply['error'];

  constructor(reason: ErrorReply['error'], message: string, options?: ErrorOptions) {
    super(message, options);
    this.reason = reason;
  }
}

export const signedOut = () => new Refusal('unauthorized', 'Sign in again.');
