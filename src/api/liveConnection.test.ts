import {HEARTBEAT_TIMEOUT_MS, openLiveConnection} from './liveConnection';

let socket;
let listener;
let closeConnection;

beforeEach(async () => {
  jest.useFakeTimers();
  socket = {send: jest.fn(), close: jest.fn()};
  global.WebSocket = jest.fn(() => socket);
  listener = {onVersions: jest.fn(), onClose: jest.fn()};
  const tokenStore = {getTokens: async () => ({accessToken: 'access'})};
  closeConnection = openLiveConnection(
    'https://cm.example.com/api',
    tokenStore,
    listener,
  );
  await jest.advanceTimersByTimeAsync(0);
});

it('sends the access token as the first message, not in the URL', () => {
  socket.onopen();

  expect(WebSocket).toHaveBeenCalledWith('wss://cm.example.com/api/live');
  expect(socket.send).toHaveBeenCalledWith('{"accessToken":"access"}');
});

it('closes when the heartbeat stops', () => {
  jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS - 1);
  socket.onmessage({data: '{"versions": {}}'});
  jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS - 1);
  expect(listener.onClose).not.toHaveBeenCalled();

  jest.advanceTimersByTime(1);

  expect(listener.onClose).toHaveBeenCalled();
});

it('reports an error and the close that follows it once', () => {
  socket.onerror();
  socket.onclose();

  expect(listener.onClose).toHaveBeenCalledTimes(1);
});

it('does not report a close by the caller', () => {
  closeConnection();
  socket.onclose();

  expect(listener.onClose).not.toHaveBeenCalled();
});
