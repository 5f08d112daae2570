import type * as Queue from '@/stores/queue';
import VERSION_1 from './fixtures/queue-v1.json';
import { device, replaceDevice } from './support/device';

// The fixture is what phones in the field hold. Never edit it: add one for each new version.

async function open(accountId: string) {
  jest.resetModules();
  const queue = jest.requireActual<typeof Queue>('@/stores/queue');
  await queue.openQueue(accountId);
  return { ...queue, commands: queue.useQueue.getState().commands };
}

beforeEach(() => {
  const { disk } = replaceDevice();
  for (const [key, record] of Object.entries(VERSION_1).reverse()) {
    disk.set(key, JSON.stringify(record));
  }
});

test('a queue stored in version 1 opens whole and in order', async () => {
  expect((await open('driver-1')).commands).toEqual(Object.values(VERSION_1));
});

test("another account's queue stays closed", async () => {
  expect((await open('driver-2')).commands).toEqual([]);
});

test('a record that cannot be read costs no other, and is not written over', async () => {
  device.disk.set('dpr.queue.driver-1.15', '{"version":1,"ord');
  const { commands, addCommand, queueSaved } = await open('driver-1');
  expect(commands).toHaveLength(Object.keys(VERSION_1).length);

  addCommand(commands[0]!.ride as never, { type: 'arrived' });
  await queueSaved();
  expect(device.disk.get('dpr.queue.driver-1.15')).toBe('{"version":1,"ord');
  expect((await open('driver-1')).commands.at(-1)).toMatchObject({ order: 16 });
});
