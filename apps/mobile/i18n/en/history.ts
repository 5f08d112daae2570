export const history = {
  title: { passenger: 'History', driver: 'Trip history' },
  empty: 'No rides yet.',
  emptyMessage: 'Each ride appears here, with its receipt, once it is paid.',
  stale: 'This is the list as it last loaded. Newer rides appear once you are connected.',
  more: 'Show older rides',
  stopsOnTheWay_one: '{{count}} stop on the way',
  stopsOnTheWay_other: '{{count}} stops on the way',
  details: 'Ride details',
} as const;
