export type StorageFailure = 'newerVersion' | 'valueTooLarge' | 'invalidValue';

/** A write that was refused before anything changed. Device failures reject with their own errors. */
export class StorageError extends Error {
  readonly failure: StorageFailure;

  constructor(failure: StorageFailure, message: string) {
    super(message);
    this.name = 'StorageError';
    this.failure = failure;
  }
}

export const getFailureCause = (error: unknown): StorageFailure | 'device' =>
  error instanceof StorageError ? error.failure : 'device';
