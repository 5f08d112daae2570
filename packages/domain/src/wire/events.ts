import type { Offer, OfferReference, Position } from './driver.js';
import type { ErrorBody } from './errors.js';
import type { Message } from './message.js';
import type { MeterBatch } from './meter.js';
import type { MeterReceipt, Ride, RideReference } from './ride.js';

export interface DriverLocation extends RideReference {
  lat: number;
  lng: number;
  heading: number | null;
  at: string;
  /** How old the position was when sent, so "Last seen" needs no trust in the phone's clock. */
  age_ms: number;
}

export interface RideNews {
  ride: Ride;
  message: Message;
}

export interface ServerEvents {
  'offer.new': (offer: Offer) => void;
  'offer.expired': (offer: OfferReference) => void;
  'ride.status': (ride: Ride) => void;
  'driver.location': (location: DriverLocation) => void;
  'driver.arrived': (news: RideNews) => void;
  'payment.confirmed': (news: RideNews) => void;
  message: (message: Message) => void;
}

export type Ack<Result = object> = ({ ok: true } & Result) | ({ ok: false } & ErrorBody);

type Command<Payload, Result = object> = (
  payload: Payload,
  ack: (reply: Ack<Result>) => void,
) => void;

export interface ClientEvents {
  'ride.subscribe': Command<RideReference, { ride: Ride }>;
  'offer.accept': Command<OfferReference, { ride: Ride }>;
  'offer.reject': Command<OfferReference>;
  'driver.location': Command<Position>;
  'meter.play': Command<RideReference & MeterBatch, MeterReceipt>;
  'meter.pause': Command<RideReference & MeterBatch, MeterReceipt>;
}
