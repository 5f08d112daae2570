export const MAX_STOPS = 10;
export const MAX_LABEL_LENGTH = 300;
export const MAX_REASON_LENGTH = 500;
export const MAX_NAME_LENGTH = 100;
export const MAX_SEARCH_LENGTH = 200;
export const MAX_METER_BATCH = 5000;
export const MAX_METER_ENTRIES = 200_000;
export const OFFER_LIFETIME_MS = 20_000;
/** A rating below this many stars may carry a reason. */
export const REASON_BELOW_STARS = 3;
