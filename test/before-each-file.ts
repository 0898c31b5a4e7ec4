import { readFileSync } from 'node:fs';
import { vi } from 'vitest';

// Files share a process, which loads each library once. The project's own modules start afresh.
vi.resetModules();
vi.restoreAllMocks();

// While this lives, V8 gives each embedded database the same machine code instead of compiling it again.
globalThis.compiledDatabase ??= new WebAssembly.Module(
  readFileSync('node_modules/@electric-sql/pglite/dist/pglite.wasm'),
);
