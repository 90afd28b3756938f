import {combineSlices, configureStore, type Store} from '@reduxjs/toolkit';
import {useDispatch, useSelector} from 'react-redux';
import {
  PERSIST,
  persistReducer,
  persistStore,
  type Persistor,
  type Storage,
} from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import {sessionSlice} from './session/slice';
import {settingsSlice} from './settings/slice';

const STORAGE_VERSION = 1;

const rootReducer = combineSlices(sessionSlice, settingsSlice);

export type RootState = ReturnType<typeof rootReducer>;

export function createAppStore(storage: Storage): {
  store: Store<RootState>;
  persistor: Persistor;
} {
  const reducer = persistReducer<RootState>(
    {
      key: 'trunnion',
      version: STORAGE_VERSION,
      storage,
      stateReconciler: autoMergeLevel2,
      // With a timeout, slow storage would be overwritten by the initial state.
      timeout: 0,
    },
    rootReducer,
  );
  const store = configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      // The state is tiny, so a slow check only shows that the machine is busy.
      getDefaultMiddleware({
        immutableCheck: {warnAfter: Infinity},
        serializableCheck: {ignoredActions: [PERSIST], warnAfter: Infinity},
      }),
  });
  return {store, persistor: persistStore(store)};
}

export const useAppDispatch =
  useDispatch.withTypes<Store<RootState>['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();
