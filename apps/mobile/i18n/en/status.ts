export const status = {
  noAnswer: 'The server did not answer. Check your connection and try again.',
  unexpected: 'Something went wrong on this device. Try again.',
  notificationChannel: 'Rides and payments',
} as const;
