import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';

import { api, createApiClient } from '../api';
import type { Services } from '../native';
import { handleApiError, recordReachability } from './apiErrors';
import { createCoalescingQueue } from './coalescingQueue';
import { selectIsConnected } from './connectivitySlice';
import { requestAiConsent } from './consent';
import { rootReducer, type RootState } from './rootReducer';
import { selectToken } from './sessionSlice';
import type { AppDispatch, ThunkExtra } from './thunk';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(services: Services): AppStore {
  const apiClient = createApiClient(services.config.apiUrl, {
    getToken: () => selectToken(store.getState()),
    isConnected: () => selectIsConnected(store.getState()),
    requestConsent: () => store.dispatch(requestAiConsent()),
    onSuccess: () => store.dispatch(recordReachability(true)),
    onError: error => store.dispatch(handleApiError(error)),
  });
  const extraArgument: ThunkExtra = { services, apiClient, syncQueue: createCoalescingQueue() };

  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both checks walk the whole state on every action, which stalls a streaming answer.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(api.middleware),
    // The default waits for an animation frame, and a backgrounded app gets none.
    enhancers: getDefaultEnhancers => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
  return store;
}
