import { format } from 'node:util';

// A test that expects a message replaces the method with `jest.spyOn` and asserts the call.
const unexpectedMessages: string[] = [];

function recordMessage(...values: unknown[]): void {
  unexpectedMessages.push(format(...values));
}

Object.assign(console, { error: recordMessage, warn: recordMessage });

afterEach(() => {
  const messages = unexpectedMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`Unexpected console.error or console.warn:\n\n${messages.join('\n\n')}`);
  }
});
