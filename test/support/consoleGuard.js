import { format } from 'node:util';

// A React or library warning fails the test that caused it.
const messages = [];
// react-native-drawer-layout calls this deprecated API.
const IGNORED_MESSAGE_PATTERN = /^InteractionManager has been deprecated/;
console.error = console.warn = (...args) => messages.push(format(...args));

afterEach(() => {
  expect(messages.splice(0).filter((message) => !IGNORED_MESSAGE_PATTERN.test(message))).toEqual([]);
});
