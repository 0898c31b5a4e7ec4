/** The address that this build was given. Without one, the app asks before sign-in. */
export const builtInServerUrl: string | undefined = process.env.EXPO_PUBLIC_SERVER_URL || undefined;
