export const surveyLimits = { textLength: 2_000, scaleSteps: 5, responsesForResults: 3 } as const;
