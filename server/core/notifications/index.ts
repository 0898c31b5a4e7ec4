import type { Part } from '../part';

export const notifications: Part = { id: null, routes: [] };
