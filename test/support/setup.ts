import { configureGlobal } from 'fast-check';
import { DEFAULT_NOW, DEFAULT_TIME_ZONE, setTimeZone } from './clock';

configureGlobal({ seed: 20270121 });

let consoleCalls;

beforeEach(() => {
  setTimeZone(DEFAULT_TIME_ZONE);
  jest.useFakeTimers({ now: new Date(DEFAULT_NOW) });
  consoleCalls = [];
  console.error = (...parameters) => consoleCalls.push(parameters);
  console.warn = console.error;
});

afterEach(() => {
  jest.clearAllTimers();
  expect(consoleCalls).toEqual([]);
});
