import { type ErrorCode, HTTP_STATUS_BY_ERROR_CODE } from '@ritumitra/domain';

/** An error that the client receives as `{ code, message }`. */
export class ApiError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.statusCode = HTTP_STATUS_BY_ERROR_CODE[code];
  }
}
