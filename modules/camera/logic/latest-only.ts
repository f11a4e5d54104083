/** Works on one item at a time, and skips those that a newer one overtakes meanwhile. */
export function latestOnly<Item>(work: (item: Item) => Promise<void>) {
  let latest: Item | undefined;
  let running = Promise.resolve();
  return {
    offer(item: Item) {
      latest = item;
      running = running.then(() => (latest === item ? work(item) : undefined));
    },
    /** Drops what waits, and lets what has begun end. */
    finish() {
      latest = undefined;
      return running;
    },
  };
}
