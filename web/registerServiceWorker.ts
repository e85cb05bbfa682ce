/**
 * Caches the whole app, so that the instructor's pages reload offline. Student pages do not call
 * this, because every student device would then download all of it.
 */
export function registerServiceWorker(): void {
  // Only a bundled build has a service worker, and the app works without one while online.
  if (import.meta.env.PROD) navigator.serviceWorker?.register('/sw.js').catch(() => undefined);
}
