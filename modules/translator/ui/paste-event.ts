import type { TextInput } from 'react-native';

/** A phone's text input reports no paste; `looksPasted` stands in. */
export const onPaste = (_input: TextInput, _listener: () => void) => (): void => undefined;
