const SPARE_ENTRY = 'ambit';

/** A spare history entry takes each press of Back, so that it works as Android's button does. */
export function onBrowserBack(goBack: () => boolean): () => void {
  const addSpare = (): void => history.pushState(SPARE_ENTRY, '');
  const closeDialog = (): boolean =>
    document.querySelector('[aria-modal]') !== null &&
    document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));

  const handlePop = (): void => {
    if (history.state === SPARE_ENTRY) return;
    if (closeDialog() || goBack()) addSpare();
    else history.back();
  };

  // Browsers skip an entry that was added before the user touched the page.
  const handleTouch = (): void => {
    if (history.state !== SPARE_ENTRY) addSpare();
  };

  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  window.addEventListener('popstate', handlePop, options);
  window.addEventListener('click', handleTouch, options);
  return () => listening.abort();
}
