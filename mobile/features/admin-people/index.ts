import type { AppPart } from '@/lib/parts/app-part';

export const adminPeople: AppPart = { id: null };
