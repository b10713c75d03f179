import { setImmediate as flushPromises } from 'node:timers/promises';
import { createKeyedQueue } from './keyedQueue';

const runForever = () => new Promise(() => {});

test('a task waits for the earlier task of its key', async () => {
  const enqueueTask = createKeyedQueue();
  const laterTask = jest.fn();
  await enqueueTask('case', async () => {});
  void enqueueTask('case', runForever);
  void enqueueTask('case', laterTask);
  await flushPromises();
  expect(laterTask).not.toHaveBeenCalled();
});

test('a task does not wait for another key', async () => {
  const enqueueTask = createKeyedQueue();
  void enqueueTask('first', runForever);
  await expect(enqueueTask('second', async () => 'result')).resolves.toBe('result');
});

test('a rejection reaches its own caller only', async () => {
  const enqueueTask = createKeyedQueue();
  const tasks = [enqueueTask('case', () => Promise.reject(new Error())), enqueueTask('case', async () => {})];
  expect((await Promise.allSettled(tasks)).map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
