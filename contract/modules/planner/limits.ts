export const plannerLimits = { resources: 20, invitees: 500, days: 366 } as const;
