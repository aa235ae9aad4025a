import { createSlice } from '@reduxjs/toolkit';
import { useDispatch } from 'react-redux';

export const snackbarSlice = createSlice({
  name: 'snackbar',
  initialState: null,
  reducers: {
    snackbarShown: (_state, { payload }) => payload,
    snackbarDismissed: () => null,
  },
});

export const { snackbarShown, snackbarDismissed } = snackbarSlice.actions;

export function useShowSnackbar() {
  const dispatch = useDispatch();
  return (message, { isError = false } = {}) => dispatch(snackbarShown({ message, isError }));
}
