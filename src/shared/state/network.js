import { createSlice } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

export const networkSlice = createSlice({
  name: 'network',
  initialState: { isOnline: true },
  reducers: { networkChanged: (_state, { payload: isOnline }) => ({ isOnline }) },
});

export const { networkChanged } = networkSlice.actions;

export function useIsOnline() {
  return useSelector((state) => state.network.isOnline);
}
