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

/** The y coordinate above which the snackbar shows, or null before a screen is laid out. */
export const snackbarAnchorSlice = createSlice({
  name: 'snackbarAnchorY',
  initialState: null,
  reducers: { snackbarAnchored: (_state, { payload: anchorY }) => anchorY },
});

export const { snackbarShown, snackbarDismissed } = snackbarSlice.actions;
export const { snackbarAnchored } = snackbarAnchorSlice.actions;

export function useShowSnackbar() {
  const dispatch = useDispatch();
  return (message, { isError = false } = {}) => dispatch(snackbarShown({ message, isError }));
}
