// A reloading page lets go of its lock a moment after the new one asks for it.
const PATIENCE = 1500;

/** Resolves once this is the only tab with the app open. The browser's SQLite allows just one. */
export function becomeOnlyTab() {
  return new Promise((resolve) => {
    const timer = setTimeout(() => {
      document.getElementById('status').textContent =
        'Earleaf is already open in another tab. Close that one to carry on here.';
    }, PATIENCE);
    navigator.locks.request('earleaf', () => {
      clearTimeout(timer);
      resolve();
      return new Promise(() => {});
    });
  });
}
