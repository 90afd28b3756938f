import type {ValidationErrors} from 'final-form';
import isEqual from 'lodash/isEqual';
import {useState} from 'react';
import {ApiError} from '../../api/ApiError';

export interface FieldError<Values> {
  field: keyof Values & string;
  message: string;
}

export interface FieldRefusal<Values> {
  hasRefusal: boolean;
  /** Marks the refused field until the user changes the form. */
  getErrors: (values: Values) => ValidationErrors;
  /** Records a refusal of `values` and throws it again, in the user's words if it is known. */
  throwRefusal: (error: unknown, values: Values) => never;
}

/** Shows a refusal that only the server can decide beside the field that caused it. */
export function useFieldRefusal<Values>(
  describeRefusal: (
    error: ApiError,
    values: Values,
  ) => FieldError<Values> | false,
): FieldRefusal<Values> {
  const [refusal, setRefusal] = useState<
    (FieldError<Values> & {values: Values}) | null
  >(null);
  return {
    hasRefusal: refusal !== null,
    getErrors: values =>
      refusal && isEqual(values, refusal.values)
        ? {[refusal.field]: refusal.message}
        : undefined,
    throwRefusal(error, values) {
      const fieldError =
        error instanceof ApiError && describeRefusal(error, values);
      if (!fieldError) {
        throw error;
      }
      setRefusal({...fieldError, values});
      throw new ApiError(error.status, {code: error.code, ...fieldError});
    },
  };
}
