import { createSlice } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

/** Settings of this device. 'system' follows the phone's own setting. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { language: 'system', colorScheme: 'system' },
  reducers: { preferencesChanged: (state, { payload }) => ({ ...state, ...payload }) },
});

export const { preferencesChanged } = preferencesSlice.actions;

export function usePreferences() {
  return useSelector((state) => state.preferences);
}
