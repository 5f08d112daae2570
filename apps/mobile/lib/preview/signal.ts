import { storagePrefix } from '../device';

// A preview phone's radio. It is cut underneath the app, which learns of it as it would in a
// tunnel: requests fail and the socket drops. Like a tunnel, it outlasts a restart of the app.

const KEY = `${storagePrefix}no-signal`;
const sockets = new Set<WebSocket>();

export const hasSignal = (): boolean => sessionStorage.getItem(KEY) === null;

export function setSignal(on: boolean): void {
  if (on) return sessionStorage.removeItem(KEY);
  sessionStorage.setItem(KEY, 'true');
  for (const socket of sockets) socket.close();
  sockets.clear();
}

const { send: sendRequest } = XMLHttpRequest.prototype;
XMLHttpRequest.prototype.send = function (body) {
  if (hasSignal()) sendRequest.call(this, body);
  else setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
};

const { send: sendFrame } = WebSocket.prototype;
WebSocket.prototype.send = function (frame) {
  if (!hasSignal()) return this.close();
  sockets.add(this);
  sendFrame.call(this, frame);
};
