export const web = {
  payCash: 'Pay the driver in cash',
  arrivedMessage:
    'Check the plate and get in. You can close this page, or request another ride here once this one is over.',
  driverTitle: 'Drivers use the phone app',
  driverMessage: 'This page is for passengers. Sign in on the phone app to go online.',
} as const;
