/**
 * Calls a device capability that the app can continue without, such as audio or haptics.
 * Neither an exception nor a rejection reaches the caller.
 */
export const ignoreFailure = async (callDevice: () => unknown): Promise<void> => {
  try {
    await callDevice();
  } catch {
    // There is no recovery, and a run must continue.
  }
};
