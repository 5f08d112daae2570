import type * as Phone from './notifications';

// A browser shows banners only, which wait until its tab is in front again.
const nothing = (): Promise<void> => Promise.resolve();

export const askForNotifications: typeof Phone.askForNotifications = nothing;
export const notify: typeof Phone.notify = nothing;
export const withdrawNotification: typeof Phone.withdrawNotification = nothing;
