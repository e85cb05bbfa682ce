/** The outcome of an operation that a user's input can make fail. `Failure` names the cause. */
export type Result<Value, Failure extends { cause: string }> =
  { ok: true; value: Value } | ({ ok: false } & Failure);
