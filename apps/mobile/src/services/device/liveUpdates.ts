import { io } from 'socket.io-client';
import type { LiveUpdates } from '../types';

const MAX_RECONNECTION_DELAY_MS = 30_000;

export function createLiveUpdates(serverUrl: string): LiveUpdates {
  return {
    subscribe(token, onChange) {
      const socket = io(serverUrl, {
        auth: { token },
        transports: ['websocket'],
        reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
        forceNew: true,
      });
      let retryTimeout: ReturnType<typeof setTimeout> | undefined;

      // Socket.IO does not reconnect after a refusal. If the token was revoked, the sync gets a 401.
      const handleClosure = (): void => {
        if (socket.active) return;
        onChange();
        retryTimeout = setTimeout(() => socket.connect(), MAX_RECONNECTION_DELAY_MS);
      };

      socket.on('changed', onChange);
      // Events sent while the socket was down are lost.
      socket.on('connect', onChange);
      socket.on('disconnect', handleClosure);
      socket.on('connect_error', handleClosure);
      return () => {
        clearTimeout(retryTimeout);
        socket.off().disconnect();
      };
    },
  };
}
