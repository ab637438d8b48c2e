const TIME_SLICE_MS = 24;

/**
 * Returns a function for long loops to await. File calls are synchronous on the phone, so awaiting
 * them alone never lets touches and rendering through.
 */
export function createTimeSlicer(): () => Promise<void> {
  let sliceStart = performance.now();
  return async () => {
    if (performance.now() - sliceStart < TIME_SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStart = performance.now();
  };
}
