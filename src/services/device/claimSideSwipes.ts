const MAX_CLICK_DISTANCE_PX = 10;

/** Chromium treats a fast horizontal swipe as a fling, and consumes the next tap to stop it. */
function preventHorizontalFling(element: HTMLElement): void {
  let startTouch: Touch;
  element.addEventListener('touchstart', ({ touches }) => (startTouch = touches[0]), {
    passive: true,
  });
  element.addEventListener('touchmove', (event) => {
    const { clientX, clientY } = event.touches[0];
    const isHorizontal =
      Math.abs(clientX - startTouch.clientX) > Math.abs(clientY - startTouch.clientY);
    if (isHorizontal && event.cancelable) event.preventDefault();
  });
}

/** `element` follows a mouse drag, so the browser fires a click when the button is released. */
function preventClickAfterDrag(element: HTMLElement): void {
  let startX = 0;
  element.addEventListener('mousedown', ({ clientX }) => (startX = clientX), { capture: true });
  element.addEventListener(
    'click',
    (event) => {
      const isFromKeyboard = event.detail === 0;
      const distance = Math.abs(event.clientX - startX);
      if (!isFromKeyboard && distance > MAX_CLICK_DISTANCE_PX) event.stopPropagation();
    },
    { capture: true },
  );
}

export function claimSideSwipes(view: unknown): void {
  preventHorizontalFling(view as HTMLElement);
  preventClickAfterDrag(view as HTMLElement);
}
