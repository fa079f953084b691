/** In Chromium, NetInfo listens only to `navigator.connection`, which can miss a return to the network. */
export function watchNetwork(listener: (connected: boolean) => void): () => void {
  const report = () => listener(navigator.onLine);
  const stop = new AbortController();
  for (const event of ['online', 'offline']) window.addEventListener(event, report, { signal: stop.signal });
  report();
  return () => stop.abort();
}
