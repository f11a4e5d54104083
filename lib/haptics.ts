import * as Haptics from 'expo-haptics';

export const tapFeedback = (): void => void Haptics.selectionAsync().catch(() => undefined);
