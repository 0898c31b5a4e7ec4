import type { AppPart } from '@/lib/parts/app-part';

export const notifications: AppPart = { id: null };
