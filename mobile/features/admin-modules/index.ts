import type { AppPart } from '@/lib/parts/app-part';

export const adminModules: AppPart = { id: null };
