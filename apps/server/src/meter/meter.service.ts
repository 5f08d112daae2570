import { meterEntries, parameter, unawaited } from '@dpr/db';
import { calculateFare } from '@dpr/domain/fare';
import { continuation, endMeter, NEW_METER, type Meter } from '@dpr/domain/meter';
import type { MeterBatch, MeterEntry } from '@dpr/domain/wire/meter';
import type { MeterReceipt, Ride } from '@dpr/domain/wire/ride';
import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import type { Caller } from '../common/endpoint.js';
import { openPayment } from '../payments/settlement.js';
import type { RideChange } from '../rides/ride-change.js';
import { RideStore } from '../rides/ride-store.js';
import { cappedReading, meterAfter } from './meter-reading.js';
import { writeSegment } from './segments.js';

const insertEntries = unawaited((db) =>
  db.insert(meterEntries).select(
    sql`select ${parameter('ride_id')}::uuid, seq, at, type, lat, lng, accuracy_m
      from json_populate_recordset(null::${meterEntries}, ${parameter('entries')})`,
  ),
);

/** Derives the trip's time, distance and fare from the phone's log. It takes no total on trust. */
@Injectable()
export class MeterService {
  constructor(private readonly store: RideStore) {}

  async record(driver: Caller, rideId: string, batch: MeterBatch): Promise<MeterReceipt> {
    const ride = await this.store.change(rideId, driver, (change) => {
      const entries = continuation(change.ride.meter_seq, batch.entries);
      if (entries.length === 0) return;
      insertEntries(change.db, { ride_id: rideId, entries: JSON.stringify(entries) });
      for (const entry of entries) this.takeEntry(change, entry, batch.sent_at);
      change.update({ meter_heard_at: change.now, meter_sent_at: batch.sent_at });
      this.total(change);
    });
    return { acked_seq: ride.meter_seq, ride };
  }

  /** For a phone that will not come back: the trip ends at its last entry. */
  endAtLastEntry(rideId: string): Promise<Ride> {
    return this.store.change(rideId, 'server', (change) => {
      if (change.ride.ended_at) return;
      change.require('in_progress');
      this.advance(change, endMeter(change.ride.meter ?? NEW_METER));
      this.total(change);
    });
  }

  private takeEntry(change: RideChange, entry: MeterEntry, sentAt: number): void {
    const { ride, now } = change;
    // A cancel that beat an offline Play stands. The log is still kept, for the operator.
    if (!ride.started_at && ride.status !== 'cancelled') {
      if (entry.type === 'end') throw change.wrongState();
      if (entry.type === 'play') {
        const pressedAt = now.getTime() - Math.max(0, sentAt - entry.at);
        change.moveTo('in_progress', {
          started_at: new Date(Math.max(pressedAt, Number(ride.accepted_at))),
        });
      }
    }
    this.advance(change, meterAfter(ride, entry, now));
    change.update({ meter_seq: entry.seq });
  }

  private advance(change: RideChange, meter: Meter): void {
    writeSegment(change, change.ride.meter ?? NEW_METER, meter);
    change.update({ meter });
  }

  private total(change: RideChange): void {
    const { ride, now } = change;
    if (ride.status !== 'in_progress' || !ride.meter) return;
    const reading = cappedReading(ride, ride.meter, now);
    change.update({ metered_seconds: reading.seconds, metered_distance_m: reading.distance_m });
    if (ride.meter.phase !== 'ended') return;

    const { total } = calculateFare(ride.tariff, { ...reading, stops: ride.stops });
    const stoppedAt = Math.min(Number(ride.started_at) + ride.meter.elapsed_ms, now.getTime());
    change.moveTo('awaiting_payment', { final_fare: total, ended_at: new Date(stoppedAt) });
    openPayment(change);
  }
}
