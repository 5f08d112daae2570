import { create } from 'zustand';

interface ConnectionState {
  /** `connecting` is the first attempt only, so that the bar does not flash at launch. */
  status: 'connecting' | 'online' | 'offline';
}

export const useConnection = create<ConnectionState>(() => ({ status: 'connecting' }));

export const useIsOnline = (): boolean => useConnection(({ status }) => status === 'online');

export const useIsOffline = (): boolean => useConnection(({ status }) => status === 'offline');
