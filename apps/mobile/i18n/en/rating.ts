export const rating = {
  driverTitle: 'How was your ride?',
  passengerTitle: 'How was your passenger?',
  group: 'Rating',
  stars_one: '{{count}} star',
  stars_other: '{{count}} stars',
  words: ['Tap a star', 'Very poor', 'Poor', 'Fair', 'Good', 'Excellent'],
  reason: 'Reason (optional)',
  reasonPlaceholder: 'What went wrong?',
  reasonLength: '{{length}} of {{limit}} characters',
  submit: 'Submit',
  skip: 'Skip',
} as const;
