import type { Ride } from '@dpr/domain/wire/ride';
import type { Rating } from '@dpr/domain/wire/trip';
import { addCommand, queueSaved, removeCommand, replaceCommand, useQueue } from '@/stores/queue';
import { forgetRide, isUnderWay } from '@/stores/ride';
import { isRefusal, type ApiError } from '../errors';
import { refreshRide } from '../rides';
import { deliver } from './deliver';
import { isWaiting, type Action, type Command } from './format';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 10_000;

let sending: Promise<void> | null = null;
let retry: ReturnType<typeof setTimeout> | undefined;
let failures = 0;

/** Stores the action, then sends it after all before it. A second tap adds nothing. */
export function enqueue(ride: Ride, action: Action): void {
  if (isWaiting(useQueue.getState().commands, ride.id, action.type)) return;
  addCommand(ride, action);
  void sendQueue();
}

/** Submit or Skip on the Rate screen, for either role. Works with no signal. */
export function finishRide(ride: Ride, rating: Rating | null): void {
  enqueue(ride, rating ? { type: 'rating', ...rating } : { type: 'dismiss' });
  if (!isUnderWay(ride)) forgetRide(ride.id);
}

/** Sends one command at a time. Resolves when the queue is empty or has to wait. */
export function sendQueue(): Promise<void> {
  sending ??= drain().finally(() => {
    sending = null;
  });
  return sending;
}

export function stopSending(): void {
  clearTimeout(retry);
  failures = 0;
}

async function drain(): Promise<void> {
  clearTimeout(retry);
  for (;;) {
    await queueSaved();
    const command = useQueue.getState().commands.find(({ refusal }) => !refusal);
    if (!command) return;
    try {
      await deliver(command);
      failures = 0;
    } catch (error) {
      if (!isRefusal(error)) return retryLater();
      setAside(command, error);
    }
  }
}

function retryLater(): void {
  if (!useQueue.getState().ready) return;
  const delay = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures++);
  retry = setTimeout(() => void sendQueue(), delay);
}

function setAside({ order }: Command, { code, message }: ApiError): void {
  // Read afresh: a meter log may have grown while it was on its way.
  const command = useQueue.getState().commands.find((held) => held.order === order);
  if (!command) return;
  // A ride that cannot be left yet comes back on screen, which says all there is to say.
  if (command.action.type === 'dismiss') removeCommand(command);
  else replaceCommand({ ...command, refusal: { code, message } });
  refreshRide().catch(() => undefined);
}
