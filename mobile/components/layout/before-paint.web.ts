export { flushSync as beforePaint } from 'react-dom';
