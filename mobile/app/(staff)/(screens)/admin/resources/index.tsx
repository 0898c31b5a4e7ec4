import { lazyComponent } from '@/components/lazy-component';

export default lazyComponent(async () => (await import('@/features/planner/screens')).ResourcesAdminScreen);
