export const payment = {
  title: 'Payment',
  continue: 'Continue',
  reference: 'Ride {{reference}}',
  total: 'Total',
  leftToPay: 'Left to pay',
  line: {
    base: 'Base fare',
    distance: 'Distance',
    time: 'Time',
    out_of_zone: 'Outside geozone',
    minimum: 'Top-up to minimum fare',
    adjustment: 'Operator’s adjustment',
  },
  method: {
    credit: 'Credit card',
    debit: 'Debit card',
    cash: 'Cash',
    voucher: 'Voucher',
  },
  paidBy: {
    cash: 'Paid in cash',
    credit: 'Paid by credit card',
    debit: 'Paid by debit card',
    voucher: 'Paid by voucher',
    desk: 'Paid at the desk',
  },
  methods: {
    choose: 'Pay with',
    change: 'Or pay another way',
    changeWarning: 'Only if you have not handed over the cash.',
    unavailable: 'Not available with this operator',
    offlineCash:
      'You can still pay the driver in cash. This screen updates when you are back online.',
    offlineUnpaid: 'You can pay here as soon as you are back online.',
  },
  state: {
    choosing: { title: 'Your fare', message: 'Choose how to pay.' },
    cash: {
      title: 'Waiting for driver to confirm',
      message: 'Hand this amount to {{driver}} in cash.',
    },
    remainder: {
      title: 'Waiting for driver to confirm',
      message: 'Your voucher covered {{covered}}. Hand the rest to {{driver}} in cash.',
    },
    card: {
      title: 'Processing your card',
      message: 'This usually takes a few seconds.',
    },
    checking: {
      title: 'Checking your payment',
      message:
        'The bank has not answered yet, so your card may or may not have been charged. We keep asking for up to 2 minutes. Do not pay another way meanwhile.',
    },
    unpaid: {
      title: 'This ride is unpaid',
      message: 'Your driver reported that the fare was not paid. Pay it to request rides again.',
    },
  },
  desk: {
    title: 'Or pay at the operator’s desk',
    only: 'Pay at the operator’s desk',
    message: 'Quote ride {{reference}}. If you have already paid, tell them there.',
  },
  failure: {
    declined: {
      title: 'Card declined',
      message: 'The bank refused it, and nothing was charged. Try again or pay another way.',
    },
    cancelled: {
      title: 'Card payment cancelled',
      message:
        'If the bank still charges it, we reverse the charge and tell you. Choose how to pay.',
    },
    timed_out: {
      title: 'The bank did not answer',
      message:
        'We cancelled that payment. If it is still charged, we reverse it and tell you. Choose how to pay.',
    },
    wrong_amount: {
      title: 'Card payment not accepted',
      message: 'The bank approved a different amount, so it does not count. Choose how to pay.',
    },
  },
  reversal: {
    owed: 'Card charge being reversed',
    owedMessage:
      'Your card payment of {{amount}} was charged but does not count towards this fare. It goes back to your card, with nothing for you to do.',
    done: 'Card charge reversed',
    doneMessage:
      'Your card payment of {{amount}} does not count towards this fare. The charge has gone back to your card.',
  },
  checkout: {
    testTitle: 'Test checkout',
    testMessage: 'No money moves. Choose a test card in place of a card number.',
    testCards: 'Test card',
    approved: 'Approved card',
    approvedHint: 'Pays in about a second',
    declined: 'Declined card',
    declinedHint: 'The bank refuses it',
    slow: 'Slow card',
    slowHint: 'Approves after 4 s, even if cancelled',
    pay: 'Pay {{amount}}',
    cancel: 'Cancel card payment',
    cancelHint: 'If you cancel and the card is still charged, we reverse the charge.',
    unknown: 'We could not reach the server',
    unknownMessage:
      'This payment may or may not have started. Trying again is safe: it cannot charge you twice.',
    inDoubt: 'Your card may have been charged',
    inDoubtMessage:
      'The connection dropped before the answer came. Before you pay another way, ask your driver, whose screen shows the outcome.',
    notCancelled: 'The card payment was not cancelled',
  },
  voucher: {
    code: 'Voucher code',
    terms:
      'A ride takes one voucher. It covers up to {{amount}}, and any value above that is lost.',
    restInCash: 'If it covers less, you pay the rest in cash.',
    restLater: 'If it covers less, you still owe the rest.',
    apply: 'Apply voucher',
  },
  confirmed: {
    title: 'Payment confirmed',
    message: 'Paid in full. This receipt stays in History.',
    announcement: 'Payment confirmed. {{amount}} paid in full.',
  },
  receipt: {
    title: 'Receipt',
    trip: 'Trip',
    fare: 'Fare',
    paid: 'Total paid',
    refundDue: 'Refund owed in cash',
    refunded: 'Cash handed back',
    time: 'Paid on',
    reference: 'Reference',
    driver: 'Driver',
    plate: 'Plate',
    meteredTime: 'Metered time',
    meteredDistance: 'Metered distance',
  },
  refund: {
    passengerTitle: 'You are owed {{amount}}',
    passengerMessage:
      'Your driver took this cash beyond what was due. Ask {{name}} to hand it back, or quote ride {{reference}} at the operator’s desk.',
    driverTitle: 'Hand back {{amount}}',
    driverMessage:
      'You took this cash from {{name}} beyond what was due on ride {{reference}}. If they have gone, give it to the operator.',
    handedBack: 'Handed back',
  },
} as const;
