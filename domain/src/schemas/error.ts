import { z } from 'zod';

/** Every `code` that the API returns, with its HTTP status. The app translates each code. */
export const HTTP_STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  invalid_phone: 400,
  invalid_code: 400,
  too_many_code_attempts: 400,
  invalid_formula: 400,
  invalid_image: 400,
  unknown_crop: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  station_not_found: 404,
  station_not_linked: 404,
  already_exists: 409,
  record_in_use: 409,
  station_in_use: 409,
  farm_limit_reached: 409,
  plot_limit_reached: 409,
  photo_limit_reached: 409,
  question_limit_reached: 409,
  question_already_claimed: 409,
  question_not_claimed: 409,
  question_closed: 409,
  template_task_protected: 409,
  last_admin: 409,
  record_deleted: 410,
  payload_too_large: 413,
  photo_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  too_many_code_requests: 429,
  too_many_link_attempts: 429,
  internal_error: 500,
  service_unavailable: 503,
  sms_unavailable: 503,
  forecast_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z.object({ code: z.string(), message: z.string() });
