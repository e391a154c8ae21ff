/** An operation that produced nothing. `message` tells the user the cause and the fix. */
export interface Failure {
  readonly ok: false;
  readonly message: string;
}

export type Result<Success> = ({ readonly ok: true } & Success) | Failure;

export function createFailure(message: string): Failure {
  return { ok: false, message };
}
