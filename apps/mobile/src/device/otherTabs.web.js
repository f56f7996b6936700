/** Calls back when another tab changes a stored key. Returns the function that stops listening. */
export function onChangeElsewhere(key, listener) {
  // Clearing the whole storage names no key.
  const onStorage = (event) => (event.key === key || event.key === null) && listener();
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
