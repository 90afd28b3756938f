import {FORM_ERROR, type SubmissionErrors} from 'final-form';
import {ApiError} from '../../api/ApiError';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useSignIn, type Authenticate} from '../../hooks/useSignIn';
import type {ServerPrompt} from './useServerPrompt';

/** Returns a form's submit step. A refusal of the credentials becomes `refusalMessage`. */
export function useSignInSubmit(
  {serverUrl, openDialog}: ServerPrompt,
  refusalMessage: string,
): (authenticate: Authenticate) => Promise<SubmissionErrors> {
  const signIn = useSignIn();
  const getErrorMessage = useErrorMessage();
  return async authenticate => {
    if (serverUrl === null) {
      openDialog();
      return;
    }
    try {
      await signIn(serverUrl, authenticate);
    } catch (error) {
      const isRefused = error instanceof ApiError && error.status === 401;
      return {
        [FORM_ERROR]: isRefused ? refusalMessage : getErrorMessage(error),
      };
    }
  };
}
