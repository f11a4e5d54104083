import type { TextInput } from 'react-native';

export function onPaste(input: TextInput, listener: () => void): () => void {
  const element = input as unknown as HTMLElement;
  element.addEventListener('paste', listener);
  return () => element.removeEventListener('paste', listener);
}
