import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useContext, useRef } from 'react';
import { useServices } from '../config/services';
import { useShowSnackbar } from '../state/snackbar';

function findFormErrors(form, error) {
  const fieldErrors = Object.entries(error?.fields ?? {});
  return fieldErrors.filter(([name]) => form?.getValues(name) !== undefined);
}

/** Returns a function that tells whether the caller's screen has left its navigator. */
function useScreenRemovalCheck() {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  return () => Boolean(route) && navigation.getState().routes.every(({ key }) => key !== route.key);
}

/**
 * Wraps an RTK Query mutation with what every write needs: no double submission, an
 * Idempotency-Key that survives a retry, field errors in `form`, and confirmation of success.
 *
 * `submit(args, input)` repeats the previous request if its outcome is unknown and `input`
 * (by default `args`) is unchanged.
 */
export function useWrite([trigger, result], { form, successMessage, onSuccess, onError } = {}) {
  const { haptics } = useServices();
  const showSnackbar = useShowSnackbar();
  const isScreenRemoved = useScreenRemovalCheck();
  const isSubmitting = useRef(false);
  const unconfirmedRequest = useRef(null);

  async function submit(args = {}, input = args) {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    const serializedInput = JSON.stringify(input);
    if (unconfirmedRequest.current?.serializedInput !== serializedInput) {
      unconfirmedRequest.current = { serializedInput, args, key: randomUUID() };
    }
    const request = unconfirmedRequest.current;
    const { data, error } = await trigger({ ...request.args, 'Idempotency-Key': request.key });
    isSubmitting.current = false;
    if (!error?.isRetryable) unconfirmedRequest.current = null;

    if (error) {
      for (const [name, message] of findFormErrors(form, error)) {
        form.setError(name, { message }, { shouldFocus: true });
      }
      onError?.(error);
      return;
    }
    if (successMessage) {
      haptics.notifySuccess();
      showSnackbar(typeof successMessage === 'function' ? successMessage(data) : successMessage);
    }
    // After Back during the request, a `goBack` in `onSuccess` would close a second screen.
    if (!isScreenRemoved()) await onSuccess?.(data);
  }

  return {
    submit,
    reset: result.reset,
    data: result.data,
    error: findFormErrors(form, result.error).length > 0 ? undefined : result.error,
    isPending: result.isLoading,
    isSuccess: result.isSuccess,
  };
}
