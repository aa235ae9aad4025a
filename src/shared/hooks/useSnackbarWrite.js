import { getErrorMessage } from '../api/apiError';
import { useShowSnackbar } from '../state/snackbar';
import { useWrite } from './useWrite';

/** A `useWrite` that reports failure in the snackbar, for a control that has no WriteFeedback. */
export function useSnackbarWrite(mutation, options) {
  const showSnackbar = useShowSnackbar();
  return useWrite(mutation, {
    ...options,
    onError: (error) => showSnackbar(getErrorMessage(error), { isError: true }),
  });
}
