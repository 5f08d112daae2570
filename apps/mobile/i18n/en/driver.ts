export const driver = {
  offer: { title: 'New ride', notification: '{{fare}} from {{origin}}' },
  tracking: { title: 'You are online', body: 'Your position is used for offers and the meter.' },
} as const;
