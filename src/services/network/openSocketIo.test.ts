import { io } from 'socket.io-client';

import { openSocketIo } from './openSocketIo';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));
jest.useFakeTimers();

function openSocket(url = 'https://sync.example.test') {
  const handlers = {};
  const socket = {
    active: false,
    on: (event, handler) => (handlers[event] = handler),
    off: () => socket,
    connect: jest.fn(),
    disconnect: jest.fn(),
  };
  io.mockReturnValue(socket);
  const listeners = { onConnect: jest.fn(), onProfileChanged: jest.fn(), onRefused: jest.fn() };
  return { socket, handlers, listeners, close: openSocketIo(url, 'token', listeners) };
}

test("connects over WebSocket with the token, under the address's path", () => {
  openSocket('https://example.test/lellow');

  expect(io).toHaveBeenLastCalledWith(
    'https://example.test',
    expect.objectContaining({
      path: '/lellow/socket.io',
      transports: ['websocket'],
      auth: { token: 'token' },
    }),
  );
});

test('reports a refusal and tries again later', () => {
  const { socket, handlers, listeners } = openSocket();
  handlers.connect_error();
  jest.runOnlyPendingTimers();

  expect(listeners.onRefused).toHaveBeenCalledTimes(1);
  expect(socket.connect).toHaveBeenCalledTimes(1);
});

test('leaves a network failure to socket.io', () => {
  const { socket, handlers, listeners } = openSocket();
  socket.active = true;
  handlers.disconnect();

  expect(listeners.onRefused).not.toHaveBeenCalled();
});

test('a socket that is closed in response to a refusal stays closed', () => {
  const { socket, handlers, listeners, close } = openSocket();
  listeners.onRefused.mockImplementation(close);
  handlers.disconnect();
  jest.runOnlyPendingTimers();

  expect(socket.disconnect).toHaveBeenCalled();
  expect(socket.connect).not.toHaveBeenCalled();
});
