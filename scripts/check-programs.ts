// On a developer's machine a missing program skips its tests. In CI nothing may be skipped.
import { execSync } from 'node:child_process';
import { findChromium } from './lib/chromium';
import { findPostgres } from './lib/postgres';
import { missingSpeechPrograms } from './lib/speech-programs';

const missing = [...(findPostgres() ? [] : ['PostgreSQL']), ...missingSpeechPrograms()].join(', ');
if (missing) console.warn(`Not installed, so their tests are skipped: ${missing}`);
if (missing && process.env.CI) process.exitCode = 1;
if (!findChromium()) execSync('playwright install chromium', { stdio: 'inherit' });
