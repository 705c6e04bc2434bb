import { format } from 'node:util';

const messages: string[] = [];

// Not a spy, so that a test's restoreAllMocks leaves it in place.
console.error = (...parameters) => void messages.push(format(...parameters));
console.warn = console.error;

afterEach(() => {
  const output = messages.splice(0).join('\n\n');
  if (output) throw new Error(`The test called console.error or console.warn:\n\n${output}`);
});
