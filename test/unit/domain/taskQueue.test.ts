import { createTaskQueue } from '@/domain/taskQueue';

let queue;
let events;

beforeEach(() => {
  queue = createTaskQueue();
  events = [];
});

function createTask(name) {
  return async () => {
    events.push(`start ${name}`);
    await new Promise((resolve) => setTimeout(resolve, 10));
    events.push(`end ${name}`);
  };
}

test('an exclusive task overlaps neither earlier nor later tasks', async () => {
  queue.runShared(createTask('a'));
  queue.runExclusive(createTask('b'));
  queue.runShared(createTask('c'));
  await jest.runAllTimersAsync();

  expect(events).toEqual(['start a', 'end a', 'start b', 'end b', 'start c', 'end c']);
});

test('shared tasks overlap each other', async () => {
  queue.runShared(createTask('a'));
  queue.runShared(createTask('b'));
  await jest.runAllTimersAsync();

  expect(events).toEqual(['start a', 'start b', 'end a', 'end b']);
});

test('a rejection reaches only its own caller', async () => {
  const rejected = queue.runExclusive(() => Promise.reject(new Error('failed')));
  const resolved = queue.runExclusive(async () => 'result');

  await expect(rejected).rejects.toThrow('failed');
  await expect(resolved).resolves.toBe('result');
});
