import { serializeCalls } from './serializeCalls';

test('calls made together share one run', async () => {
  const task = jest.fn(async () => {});
  const runTask = serializeCalls(task);

  await Promise.all([runTask(), runTask(), runTask()]);

  expect(task).toHaveBeenCalledTimes(1);
});

test('a call made during a run starts another one after it', async () => {
  const events: string[] = [];
  const runTask = serializeCalls(async () => {
    events.push('start');
    await new Promise((resolve) => setTimeout(resolve));
    events.push('end');
  });

  void runTask();
  await Promise.resolve();
  await runTask();

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

test('a failed run does not block the next one', async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error('timeout')).mockResolvedValue(undefined);
  const runTask = serializeCalls(task);

  await expect(runTask()).rejects.toThrow('timeout');

  await expect(runTask()).resolves.toBeUndefined();
});
