import type { TextInputKeyPressEvent } from 'react-native';

/** Browsers report these; phones do not. */
type ModifierKeys = Partial<Record<'altKey' | 'ctrlKey' | 'metaKey' | 'shiftKey', boolean>>;

/** Returns the key that was pressed with Ctrl or Command. Ctrl with Alt is AltGr, which types. */
export function readShortcut({ nativeEvent }: TextInputKeyPressEvent) {
  const {
    key,
    altKey,
    ctrlKey,
    metaKey,
    shiftKey = false,
  }: ModifierKeys & { key: string } = nativeEvent;
  return (ctrlKey || metaKey) && !altKey ? { key, hasShift: shiftKey } : null;
}
