import type { Shortcut } from '@/types/device.types';

const PLAIN_KEYS: Partial<Record<string, Shortcut>> = {
  Enter: 'confirm',
  Delete: 'delete',
  Backspace: 'delete',
  Escape: 'cancel',
};

function shortcutOf({ key, ctrlKey, metaKey, shiftKey }: KeyboardEvent): Shortcut | undefined {
  if (!ctrlKey && !metaKey) return PLAIN_KEYS[key];
  if (key.toLowerCase() === 'z') return shiftKey ? 'redo' : 'undo';
  return key.toLowerCase() === 'y' ? 'redo' : undefined;
}

/** Fields and dialogs keep every key, and a focused control keeps Enter. */
function isTaken(shortcut: Shortcut): boolean {
  const keepers = shortcut === 'confirm' ? 'input, textarea, [tabindex="0"]' : 'input, textarea';
  return Boolean(
    document.querySelector('[aria-modal]') ?? document.activeElement?.matches(keepers),
  );
}

export function onShortcut(listener: (shortcut: Shortcut) => void): () => void {
  const handleKey = (event: KeyboardEvent): void => {
    const shortcut = shortcutOf(event);
    if (!shortcut || isTaken(shortcut)) return;
    event.preventDefault();
    listener(shortcut);
  };
  window.addEventListener('keydown', handleKey, { capture: true });
  return () => window.removeEventListener('keydown', handleKey, { capture: true });
}
