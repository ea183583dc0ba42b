// Browsers refuse a worker over plain HTTP or a self-signed certificate; the app then needs a
// connection to open.
navigator.serviceWorker?.register('/offlineWorker.js').catch(() => {});
