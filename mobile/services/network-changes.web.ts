const events = ['online', 'offline'];

export function onNetworkChange(listener: () => void): () => void {
  for (const name of events) addEventListener(name, listener);
  return () => events.forEach((name) => removeEventListener(name, listener));
}
