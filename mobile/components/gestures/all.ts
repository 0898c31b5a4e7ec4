export { DragHandle } from './DragHandle';
export { SwipeToDelete } from './SwipeToDelete';
export { Zoomable } from './Zoomable';
