import { getErrorMessage } from '../../shared/api/apiError';
import { useWrite } from '../../shared/hooks/useWrite';
import { useShowSnackbar } from '../../shared/state/snackbar';

/** A `useWrite` that reports failure in the snackbar: after a lost race its card leaves the list. */
export function useCardWrite(mutation, options) {
  const showSnackbar = useShowSnackbar();
  return useWrite(mutation, {
    ...options,
    onError: (error) => showSnackbar(getErrorMessage(error), { isError: true }),
  });
}
