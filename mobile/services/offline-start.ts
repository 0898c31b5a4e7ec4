/** A phone app carries its own code. */
export function enableOfflineStart(): void {}
