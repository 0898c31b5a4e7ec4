/** The web app contacts no host but its own. */
export async function startCrashReports(): Promise<void> {}

export function reportCrash(): void {}
