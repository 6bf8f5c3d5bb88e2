import {configureStore} from '@reduxjs/toolkit';
import {createMigrate, type MigrationManifest, persistReducer, persistStore} from 'redux-persist';
import {PERSISTED, rootReducer, type RootState, savedElsewhere} from './root-reducer';
import {type KeyValueStorage, savedState} from './saved-state';

/** When the stored shape changes after a release, raise the version and add its step here. */
const STORED_VERSION = 1;
const MIGRATIONS: MigrationManifest = {};

export function createStore(storage: KeyValueStorage) {
  const saved = savedState(storage);
  const config = {
    key: 'supply',
    storage: {
      getItem: saved.read,
      setItem: (_key: string, slices: Partial<RootState>) => saved.write(slices),
      removeItem: () => saved.write({}),
    },
    serialize: false,
    deserialize: false,
    whitelist: PERSISTED,
    version: STORED_VERSION,
    migrate: createMigrate(MIGRATIONS),
    // The default timeout would replace saved state with an empty one on a slow start.
    timeout: 0,
  };
  const reducer = persistReducer(config, rootReducer);
  const store = configureStore({
    reducer,
    middleware: defaults => defaults({serializableCheck: false, immutableCheck: false}),
  });
  const persistor = persistStore(store);

  /** Takes on what another browser tab has saved, after saving what this one has changed. */
  async function reload(beforeSessionChanges?: () => void) {
    await persistor.flush();
    const {_persist, ...slices} = (await saved.read()) ?? {};
    if (slices.session && slices.session !== store.getState().session) {
      beforeSessionChanges?.();
    }
    store.dispatch(savedElsewhere(slices));
  }

  return {store, persistor, reload};
}

export type PersistedStore = Pick<ReturnType<typeof createStore>, 'store' | 'persistor'>;
