import type { Part } from '../part';

export const companies: Part = { id: null, routes: [] };
