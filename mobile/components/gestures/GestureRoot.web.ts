// In a browser, each gesture listens on its own element.
export { Fragment as GestureRoot } from 'react';
