import type {Schemas} from '../domain/records';

export const UNREACHABLE_CODE = 'unreachable';

export class ApiError extends Error {
  /** Null if no response arrived. */
  readonly status: number | null;
  readonly code: string;
  readonly field: string | null;

  constructor(status: number | null, body: Schemas['ErrorBody']) {
    super(body.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code;
    this.field = body.field;
  }

  /** True if repeating the request cannot succeed. */
  get isRefusal(): boolean {
    return (
      this.status !== null &&
      this.status >= 400 &&
      this.status < 500 &&
      ![401, 408, 429].includes(this.status)
    );
  }
}

export function createUnreachableError(message: string): ApiError {
  return new ApiError(null, {code: UNREACHABLE_CODE, message, field: null});
}
