import { createScheduler } from '../../../src/services/import/scheduler';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setTimeout'] }));
afterEach(() => jest.useRealTimers());

test('a timer can abort a long loop', async () => {
  const controller = new AbortController();
  const processItem = jest.fn(() => jest.advanceTimersByTime(1));
  setTimeout(() => controller.abort(), 0);

  const result = createScheduler(controller.signal).mapItems(Array(1000).fill(0), processItem);

  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  expect(processItem.mock.calls.length).toBeLessThan(100);
});
