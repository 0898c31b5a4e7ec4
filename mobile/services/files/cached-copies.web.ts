/** A browser keeps picked files in memory alone. */
export function removeCachedCopies(): void {}
