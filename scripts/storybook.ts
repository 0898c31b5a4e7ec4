import { runExpo } from './lib/expo';

runExpo(process.argv.length > 2 ? process.argv.slice(2) : ['start'], { STORYBOOK: '1' });
