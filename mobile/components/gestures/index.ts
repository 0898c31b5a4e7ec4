// The gesture and animation libraries are a quarter of the web app's code, and few screens need them.
import { lazyComponent } from '../lazy-component';

const load = () => import('./all');

export const DragHandle = lazyComponent(async () => (await load()).DragHandle);
export const SwipeToDelete = lazyComponent(async () => (await load()).SwipeToDelete);
export const Zoomable = lazyComponent(async () => (await load()).Zoomable);
