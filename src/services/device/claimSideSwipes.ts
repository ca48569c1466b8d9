/** Chromium takes a quick sideways swipe for a fling, and then swallows the next tap to stop it. */
export function claimSideSwipes(view: unknown): void {
  const element = view as HTMLElement;
  let start: Touch;
  element.addEventListener('touchstart', ({ touches }) => (start = touches[0]), { passive: true });
  element.addEventListener('touchmove', (event) => {
    const { clientX, clientY } = event.touches[0];
    const isSideways = Math.abs(clientX - start.clientX) > Math.abs(clientY - start.clientY);
    if (isSideways && event.cancelable) event.preventDefault();
  });
}
