import { io } from 'socket.io-client';

import type { OpenSocket } from './Network';

const RECONNECTION_DELAY_MAX_MS = 15_000;

export const openSocketIo: OpenSocket = (url, token, listeners) => {
  // socket.io would take a path in the URL for a namespace.
  const { origin, pathname } = new URL(url);
  const socket = io(origin, {
    path: `${pathname.replace(/\/$/, '')}/socket.io`,
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnectionDelayMax: RECONNECTION_DELAY_MAX_MS,
  });
  let reconnectionTimer: ReturnType<typeof setTimeout> | undefined;

  // socket.io reconnects by itself after a network failure, but not after a refusal.
  function handleClose(): void {
    if (socket.active) return;
    reconnectionTimer = setTimeout(() => socket.connect(), RECONNECTION_DELAY_MAX_MS);
    listeners.onRefused();
  }

  socket.on('connect', listeners.onConnect);
  socket.on('profile:changed', listeners.onProfileChanged);
  socket.on('connect_error', handleClose);
  socket.on('disconnect', handleClose);
  return () => {
    clearTimeout(reconnectionTimer);
    socket.off().disconnect();
  };
};
