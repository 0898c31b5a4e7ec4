export const builtInServerUrl: string | undefined = location.origin;
