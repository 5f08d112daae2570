/** Every refusal's code, with the HTTP status that carries it. */
export const ERROR_STATUS = {
  invalid_input: 400,
  unauthorized: 401,
  wrong_credentials: 401,
  wrong_role: 403,
  not_found: 404,
  ride_unfinished: 409,
  offer_unavailable: 409,
  wrong_state: 409,
  email_taken: 409,
  id_taken: 409,
  no_vehicle: 409,
  already_rated: 409,
  already_paid: 409,
  amount_too_low: 409,
  card_in_progress: 409,
  method_unavailable: 409,
  voucher_unknown: 409,
  voucher_used: 409,
  voucher_expired: 409,
  voucher_already_applied: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** `message` is a sentence fit to show to the user. */
export interface ErrorBody {
  code: ErrorCode;
  message: string;
}
