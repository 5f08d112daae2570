import type { DriverStatus } from '@dpr/domain/wire/driver';
import { create } from 'zustand';
import type { GpsFix } from '@/lib/gps-fix';

/** How far the driver lets the app follow the car. */
export type LocationAccess = 'always' | 'while_open' | 'denied';

interface DutyState {
  /** Null until the server or the phone's copy has answered. */
  status: DriverStatus | null;
  /** Null until tracking has been tried. */
  access: LocationAccess | null;
  /** Why the last single look for the car found nothing. */
  locateFailure: 'denied' | 'no_position' | null;
  fix: GpsFix | null;
  /** The phone's clock when `fix` came. */
  fixAt: number;
}

export const OFF_DUTY: DutyState = {
  status: null,
  access: null,
  locateFailure: null,
  fix: null,
  fixAt: 0,
};

export const useDuty = create<DutyState>(() => OFF_DUTY);
