import { createSlice } from '@reduxjs/toolkit';
import { useDispatch } from 'react-redux';
import { sheetMounted } from './sheets';

export const snackbarSlice = createSlice({
  name: 'snackbar',
  initialState: null,
  reducers: {
    snackbarShown: (_state, { payload }) => payload,
    snackbarDismissed: () => null,
  },
  // A message above a new sheet would read as that sheet's result.
  extraReducers: (builder) => builder.addCase(sheetMounted, () => null),
});

export const { snackbarShown, snackbarDismissed } = snackbarSlice.actions;

export function useShowSnackbar() {
  const dispatch = useDispatch();
  return (message, { isError = false } = {}) => dispatch(snackbarShown({ message, isError }));
}
