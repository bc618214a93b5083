import { createTaskQueue } from '@/utils/taskQueue';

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

test('tasks run one at a time, in order', async () => {
  for (const name of ['a', 'b', 'c']) queue.enqueue(createTask(name));
  await jest.runAllTimersAsync();

  expect(events).toEqual(['start a', 'end a', 'start b', 'end b', 'start c', 'end c']);
});

test('a rejection reaches only its own caller', async () => {
  const rejected = queue.enqueue(() => Promise.reject(new Error('failed')));
  const resolved = queue.enqueue(async () => 'result');

  await expect(rejected).rejects.toThrow('failed');
  await expect(resolved).resolves.toBe('result');
});
