/** Browsers offer service workers only on HTTPS and localhost, and the development server has none. */
export function keepAppOffline(): void {
  navigator.serviceWorker?.register('/service-worker.js').catch(() => undefined);
}
