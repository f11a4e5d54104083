export const tapFeedback = (): void => undefined;
