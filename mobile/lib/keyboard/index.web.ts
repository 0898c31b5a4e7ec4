import { keepFocus } from './keep-focus';
import { pressByKey } from './press-by-key';
import { tabThroughLists } from './tab-through-lists';

// While capturing, since a `Pressable` stops the keys that it knows.
addEventListener('keydown', pressByKey, true);
addEventListener('keydown', tabThroughLists, true);
keepFocus();

export function onNextEscape(handle: () => void): void {
  addEventListener('keydown', function listener({ key }) {
    if (key !== 'Escape') return;
    removeEventListener('keydown', listener);
    handle();
  });
}
