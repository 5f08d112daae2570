export const RIDE_STATUSES = [
  'searching',
  'accepted',
  'driver_arrived',
  'in_progress',
  'awaiting_payment',
  'completed',
  'cancelled',
  'no_driver',
] as const;

export type RideStatus = (typeof RIDE_STATUSES)[number];

const NEXT_STATUSES: Record<RideStatus, readonly RideStatus[]> = {
  searching: ['accepted', 'cancelled', 'no_driver'],
  accepted: ['driver_arrived', 'cancelled'],
  driver_arrived: ['in_progress', 'cancelled'],
  in_progress: ['awaiting_payment'],
  awaiting_payment: ['completed'],
  completed: [],
  cancelled: [],
  no_driver: [],
};

/** While a ride is in one of these, its passenger sees the car. */
export const TRACKED_STATUSES: readonly RideStatus[] = [
  'accepted',
  'driver_arrived',
  'in_progress',
];

export const canMove = (from: RideStatus, to: RideStatus): boolean =>
  NEXT_STATUSES[from].includes(to);

export const isFinished = (status: RideStatus): boolean => NEXT_STATUSES[status].length === 0;

/** A driver who reported "Left without paying" is free, though the ride is still open. */
export const occupiesDriver = (ride: { status: RideStatus; unpaid_at: unknown }): boolean =>
  TRACKED_STATUSES.includes(ride.status) ||
  (ride.status === 'awaiting_payment' && ride.unpaid_at === null);
