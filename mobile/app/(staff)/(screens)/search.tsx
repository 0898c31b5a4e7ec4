import { lazyComponent } from '@/components/lazy-component';

export default lazyComponent(async () => (await import('@/features/search/screens')).SearchScreen);
