/** The outcome of an operation whose failures are expected and handled by the caller. */
export type Result<Value, Failure> = { isOk: true; value: Value } | { isOk: false; error: Failure };

export const createSuccess = <Value>(value: Value): Result<Value, never> => ({ isOk: true, value });

export const createFailure = <const Failure>(error: Failure): Result<never, Failure> => ({
  isOk: false,
  error,
});
