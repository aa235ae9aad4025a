import { useDispatch } from 'react-redux';
import { useWrite } from '../../shared/hooks/useWrite';
import { useSignInMutation } from './api';
import { startSession } from './session';

export function useSignIn({ form, onSignedIn }) {
  const dispatch = useDispatch();
  return useWrite(useSignInMutation(), {
    form,
    async onSuccess(authTokens) {
      await dispatch(startSession(authTokens));
      onSignedIn?.();
    },
  });
}
