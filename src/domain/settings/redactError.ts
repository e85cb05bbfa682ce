const STACK_FRAME = /^\s+at .+(:\d+:\d+|\(native)\)?$/;

/** Copies the type and stack frames of `error`. Its message is dropped: it can quote user data. */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error('A value that is not an Error was thrown');
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  const redacted = new Error(error.name);
  redacted.stack = [error.name, ...stackLines.filter(line => STACK_FRAME.test(line))].join('\n');
  return redacted;
}
