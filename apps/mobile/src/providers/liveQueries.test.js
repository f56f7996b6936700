import { EventEmitter } from 'node:events';
import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { keys } from '../hooks/keys';
import { followEvents } from './liveQueries';

const socket = new EventEmitter();
const connection = {
  on: (event, listener) => (socket.on(event, listener), () => socket.off(event, listener)),
};
const settle = () => jest.advanceTimersByTimeAsync(1000);

let queryClient;
let following;

/** Puts a query on screen, and returns its fetching function. */
function show(queryKey, implementation) {
  const queryFn = jest.fn(implementation);
  new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(() => {});
  return queryFn;
}

beforeEach(() => {
  jest.useFakeTimers();
  queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  following = followEvents({ connection, queryClient, userId: 'mina' });
});
afterEach(() => {
  following.stop();
  jest.useRealTimers();
});

test('a change during a first load is not lost behind its reply', async () => {
  let reply;
  const fetchRequest = show(keys.request('r1'), () => new Promise((resolve) => (reply = resolve)));
  socket.emit('request.changed', { requestId: 'r1' });
  await settle();
  fetchRequest.mockResolvedValue({ status: 'in_progress' });
  reply({ status: 'open' });
  await settle();
  expect(queryClient.getQueryData(keys.request('r1'))).toEqual({ status: 'in_progress' });
});

test('connecting refreshes everything once, but leaves the feed where it is', async () => {
  const [feed, jobs] = [keys.feed(), keys.jobs('accepted')].map((key) => show(key, () => ({})));
  await settle();
  socket.emit('connect');
  socket.emit('request.changed', { requestId: 'r1' });
  await settle();
  expect([feed, jobs].map(({ mock }) => mock.calls.length)).toEqual([1, 2]);
});

test('the chat list follows messages by itself, and asks the server only after a gap', async () => {
  const thread = (id) => ({ id, lastSeq: 1, unreadCount: 0 });
  const pages = [{ items: [thread('a')] }, { items: [thread('b')] }];
  const fetchList = show(keys.threads('pro'), () => ({ pages }));
  const listed = () =>
    queryClient
      .getQueryData(keys.threads('pro'))
      .pages.flatMap(({ items }) => items.map(({ id, unreadCount }) => `${id}:${unreadCount}`));
  await settle();

  socket.emit('message.new', { threadId: 'b', seq: 2, senderId: 'jun' });
  socket.emit('message.new', { threadId: 'b', seq: 2, senderId: 'jun' });
  socket.emit('message.new', { threadId: 'b', seq: 3, senderId: 'mina' });
  socket.emit('message.read', { threadId: 'b', userId: 'jun', upTo: 3 });
  expect(listed()).toEqual(['b:1', 'a:0']);
  socket.emit('message.read', { threadId: 'b', userId: 'mina', upTo: 3 });
  await settle();
  expect(listed()).toEqual(['b:0', 'a:0']);
  expect(fetchList).toHaveBeenCalledTimes(1);

  socket.emit('message.new', { threadId: 'a', seq: 3, senderId: 'jun' });
  await settle();
  expect(fetchList).toHaveBeenCalledTimes(2);
});

test('a message read in its room costs one fetch of the counts', async () => {
  const fetchBadges = show(keys.badges(), () => ({}));
  await settle();
  fetchBadges.mockClear();
  socket.emit('message.new', { threadId: 'a', seq: 2, senderId: 'jun' });
  socket.emit('notification.new', { type: 'message', subjectId: 'a' });
  await jest.advanceTimersByTimeAsync(200);
  socket.emit('message.read', { threadId: 'a', userId: 'mina', upTo: 2 });
  await settle();
  expect(fetchBadges).toHaveBeenCalledTimes(1);
});
