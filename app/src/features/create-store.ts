import {configureStore} from '@reduxjs/toolkit';
import {
  createMigrate,
  type MigrationManifest,
  persistReducer,
  persistStore,
  type Storage,
} from 'redux-persist';
import {PERSISTED, rootReducer} from './root-reducer';

/** When the stored shape changes after a release, raise the version and add its step here. */
const STORED_VERSION = 1;
const MIGRATIONS: MigrationManifest = {};

export function createStore(storage: Storage) {
  const reducer = persistReducer(
    {
      key: 'supply',
      storage,
      whitelist: PERSISTED,
      version: STORED_VERSION,
      migrate: createMigrate(MIGRATIONS),
      // The default timeout would replace saved state with an empty one on a slow start.
      timeout: 0,
    },
    rootReducer,
  );
  const store = configureStore({
    reducer,
    middleware: defaults => defaults({serializableCheck: false, immutableCheck: false}),
  });
  return {store, persistor: persistStore(store)};
}

export type PersistedStore = ReturnType<typeof createStore>;
