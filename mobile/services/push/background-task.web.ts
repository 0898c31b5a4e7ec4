// A browser runs nothing of a closed page. An open one keeps its socket in the background.
export function defineBackgroundTask(_work: () => Promise<void>): void {}

export async function scheduleBackgroundTask(_isWanted: boolean): Promise<void> {}
