import type { Message } from '@dpr/domain/wire/message';
import { askForNotifications } from './notifications';
import type { AppSocket } from './socket';

export interface PushService {
  /** Asks the user's leave, and returns the token that the server sends to. */
  register(): Promise<string>;
  onMessage(handler: (message: Message) => void): void;
}

/** No vendor: messages come over the app's own socket, so a closed app hears nothing. */
export const localPush = (socket: AppSocket, accountId: string): PushService => ({
  async register() {
    await askForNotifications();
    return `local:${accountId}`;
  },
  onMessage(handler) {
    socket.on('message', handler);
  },
});
