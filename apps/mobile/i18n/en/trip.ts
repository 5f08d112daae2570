export const trip = {
  inTrip: 'In trip',
  paused: 'Meter paused',
  runningFare: 'Running fare',
  meteredTime: 'Metered time',
} as const;
