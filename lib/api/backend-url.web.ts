export const backendUrl = globalThis.location.origin;
