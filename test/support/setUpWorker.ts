import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

// React's development build captures a stack trace for each element, and Jest sets the limit to 100.
Error.stackTraceLimit = 10;

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');

// Jest gives a worker 500 ms to exit, which is too short to dispose of an uncollected 1 GB heap.
afterAll(() => collectGarbage());
