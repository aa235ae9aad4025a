import { createStore } from '../../src/bootstrap/createStore';
import { endSession } from '../../src/features/auth/session';
import { api } from '../../src/shared/api';
import {
  MAX_PERSISTED_CHARACTERS,
  selectPersistedCache,
} from '../../src/shared/api/cachePersistence';
import { buildMember, buildPage } from '../factories/account';
import { createMockServer, createMockServices } from '../support/services';

const ROOMS = buildPage([{ id: 'room-1' }]);
const selectRooms = (store) => api.endpoints.listRooms.select({})(store.getState()).data;

async function createStoreWithCachedRooms() {
  const server = createMockServer({ 'GET /rooms': ROOMS });
  const services = createMockServices({ server, member: buildMember() });
  const store = await createStore(services);
  const request = store.dispatch(api.endpoints.listRooms.initiate({}));
  await request;
  request.unsubscribe();
  await jest.advanceTimersByTimeAsync(1000);
  return { store, services };
}

it('restores cached lists after a restart', async () => {
  const { services } = await createStoreWithCachedRooms();

  expect(selectRooms(await createStore(services))).toEqual(ROOMS);
});

it('keeps a list that is not on screen when the app returns to the foreground', async () => {
  const { store } = await createStoreWithCachedRooms();

  store.dispatch(api.internalActions.onFocus());

  expect(selectRooms(store)).toEqual(ROOMS);
});

it('erases cached lists and files when the session ends', async () => {
  const { store, services } = await createStoreWithCachedRooms();

  await store.dispatch(endSession());

  expect(selectRooms(store)).toBeUndefined();
  expect(services.files.clearCache).toHaveBeenCalled();
});

it('persists only the newest results that fit the size limit', () => {
  const data = 'x'.repeat(MAX_PERSISTED_CHARACTERS * 0.4);
  const queries = Object.fromEntries(
    [1, 2, 3].map((index) => [`query${index}`, { data, fulfilledTimeStamp: index }]),
  );

  expect(Object.keys(selectPersistedCache({ queries }).queries)).toEqual(['query3', 'query2']);
});
