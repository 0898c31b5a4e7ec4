/** Runs `work` for a key once at a time. All who ask while it runs share one further run, which starts after it. */
export function oneAtATime(work: (key: string) => Promise<void>): (key: string) => Promise<void> {
  const running = new Map<string, Promise<void>>();
  const waiting = new Map<string, Promise<void>>();

  return function run(key) {
    const current = running.get(key);
    if (!current) {
      const started = work(key).finally(() => running.delete(key));
      running.set(key, started);
      return started;
    }
    const again = () => {
      waiting.delete(key);
      return run(key);
    };
    if (!waiting.has(key)) waiting.set(key, current.then(again, again));
    return waiting.get(key)!;
  };
}
