import type { Part } from '../part';

export const audit: Part = { id: null, routes: [] };
