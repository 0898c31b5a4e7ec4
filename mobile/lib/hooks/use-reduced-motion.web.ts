export const useReducedMotion = (): boolean => matchMedia('(prefers-reduced-motion: reduce)').matches;
