/** The browser build sends no crash reports. */
export function reportError(_error: unknown): void {}

export function withholdCrashMessages(): void {}
