import type { Ride } from '@dpr/domain/wire/ride';
import { get } from '@/lib/api';
import { refreshRide } from '@/lib/rides';
import { forgetRide, receiveRide, resetRide, useRide } from '@/stores/ride';
import { useSession } from '@/stores/session';

// Orders of arrival that a real network produces too rarely to test against one.
jest.mock('@/lib/api', () => ({ get: jest.fn(), post: jest.fn(async () => ({})) }));

const snapshot = (id: 'earlier' | 'later', version: number, status: Ride['status']) =>
  ({
    id,
    version,
    status,
    driver_id: 'driver',
    unpaid_at: null,
    accepted_at: id === 'earlier' ? '2027-01-01T10:00:00Z' : '2027-01-01T11:00:00Z',
  }) as Ride;

const held = () => useRide.getState().ride;

/** Starts a refresh, and returns the way to deliver its answer. */
function slowRefresh() {
  let answer!: (current: object) => void;
  jest.mocked(get).mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  const done = refreshRide();
  return (ride: Ride | null) => (answer({ ride, offer: null }), done);
}

beforeEach(() => {
  useSession.setState({ profile: { id: 'driver' } as never });
  resetRide();
});

test('an answer older than an event does not take the ride back', async () => {
  receiveRide(snapshot('later', 5, 'awaiting_payment'));
  const answer = slowRefresh();
  receiveRide(snapshot('later', 6, 'completed'));
  await answer(snapshot('later', 5, 'awaiting_payment'));
  expect(held()?.status).toBe('completed');
});

test.each([null, snapshot('earlier', 9, 'completed')])(
  'an answer from before a new ride does not displace it',
  async (stale) => {
    const answer = slowRefresh();
    receiveRide(snapshot('later', 2, 'accepted'));
    await answer(stale);
    expect(held()?.id).toBe('later');
  },
);

test.each(['completed', 'awaiting_payment'] as const)(
  'late news of an earlier ride (%s) leaves the current one alone',
  (status) => {
    receiveRide(snapshot('later', 2, 'accepted'));
    receiveRide(snapshot('earlier', 30, status));
    expect(held()?.id).toBe('later');
  },
);

test('a ride that was left does not come back, though the server has not heard', async () => {
  receiveRide(snapshot('later', 5, 'awaiting_payment'));
  receiveRide(snapshot('later', 6, 'completed'));
  forgetRide('later');
  receiveRide(snapshot('later', 5, 'awaiting_payment'));
  await slowRefresh()(snapshot('later', 6, 'completed'));
  expect(held()).toBeNull();
});
