/** Lets a progress indicator reach the screen before long work holds the thread. */
export const afterPaint = (): Promise<void> =>
  new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
