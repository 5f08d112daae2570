import { meterReceiptSchema, rideSchema, type Ride } from '@dpr/domain/wire/ride';
import { i18n } from '@/i18n';
import { removeCommand, replaceCommand, useQueue } from '@/stores/queue';
import { noteRefund } from '@/stores/refunds';
import { forgetRide, receiveRide, rideSaved } from '@/stores/ride';
import { emptySchema, post } from '../api';
import { ApiError, hasCode } from '../errors';
import { waitingFor, type Command, type MeterAction } from './format';

/** Sends one command and, once the server has it, takes it off the queue. */
export async function deliver(command: Command): Promise<void> {
  const { action, ride } = command;
  const url = `/rides/${ride.id}`;
  switch (action.type) {
    case 'meter':
      return deliverLog(ride.id, action);
    case 'arrived':
    case 'unpaid':
    case 'refunded':
      takeRide(await post(`${url}/${action.type}`, rideSchema));
      break;
    case 'cash':
      takeRide(await post(`${url}/cash-confirm`, rideSchema, { amount: action.amount }));
      break;
    case 'dismiss':
      await post(`${url}/dismiss`, emptySchema);
      forgetRide(ride.id);
      break;
    case 'rating':
      await post(`${url}/rating`, emptySchema, {
        stars: action.stars,
        reason: action.reason,
      }).catch((error: unknown) => {
        if (!hasCode(error, 'already_rated')) throw error;
      });
      forgetRide(ride.id);
  }
  // The snapshot first: an app killed in between repeats a command, but never steps back.
  await rideSaved();
  removeCommand(command);
}

function takeRide(ride: Ride): void {
  receiveRide(ride);
  noteRefund(ride);
}

async function deliverLog(rideId: string, { entries, clock_offset }: MeterAction): Promise<void> {
  const { acked_seq, ride } = await post(`/rides/${rideId}/meter`, meterReceiptSchema, {
    sent_at: Date.now() + clock_offset,
    entries,
  });
  receiveRide(ride);
  await rideSaved();

  const first = entries[0]?.seq ?? 0;
  // Sending it again would get the same answer for ever, with the driver's cash stuck behind it.
  if (acked_seq === first - 1) throw new ApiError('wrong_state', i18n.t('driver.queue.logClosed'));

  // Entries that neither side has any more would block all later ones, so the log closes up.
  const gap = Math.max(0, first - acked_seq - 1);
  for (const command of waitingFor(useQueue.getState().commands, rideId)) {
    const { action } = command;
    if (action.type !== 'meter') continue;
    const left = action.entries
      .filter(({ seq }) => seq > acked_seq)
      .map((entry) => ({ ...entry, seq: entry.seq - gap }));
    if (left.length === 0) removeCommand(command);
    else if (gap > 0 || left.length < action.entries.length) {
      replaceCommand({ ...command, action: { ...action, entries: left } });
    }
  }
}
