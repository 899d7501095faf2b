import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isConnected: true, isServerReachable: true },
  reducers: {
    connectionChanged(state, action: PayloadAction<boolean>) {
      // A new network is assumed to reach the server until a request shows otherwise.
      if (action.payload && !state.isConnected) state.isServerReachable = true;
      state.isConnected = action.payload;
    },
    reachabilityChanged(state, action: PayloadAction<boolean>) {
      state.isServerReachable = action.payload;
    },
  },
  selectors: {
    selectIsConnected: state => state.isConnected,
    selectIsServerReachable: state => state.isServerReachable,
    selectIsOffline: state => !state.isConnected || !state.isServerReachable,
  },
});

export const { connectionChanged, reachabilityChanged } = connectivitySlice.actions;
export const { selectIsConnected, selectIsServerReachable, selectIsOffline } =
  connectivitySlice.selectors;
