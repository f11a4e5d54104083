/** An installed app opens with no network as it is. */
export const keepAppOffline = (): void => undefined;
