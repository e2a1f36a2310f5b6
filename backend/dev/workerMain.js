// A worker thread inherits neither tsx's nor Vitest's TypeScript support.
import { register } from 'tsx/esm/api';

register();

export default (await import('../src/runtime/workerMain.ts')).default;
