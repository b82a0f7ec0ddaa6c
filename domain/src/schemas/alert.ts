import { z } from 'zod';
import { calculationInputsSchema } from './calculationInputs';
import {
  isoDateSchema,
  pageQuerySchema,
  revisionSchema,
  timestampSchema,
  uuidSchema,
} from './common';

export const ALERT_TYPES = ['irrigation', 'pest', 'nutrition', 'weather'] as const;
export const alertTypeSchema = z.enum(ALERT_TYPES);
export type AlertType = z.infer<typeof alertTypeSchema>;

/** In the order in which the state advances. */
export const ALERT_STATES = ['new', 'read', 'dismissed', 'done'] as const;
export const alertStateSchema = z.enum(ALERT_STATES);
export type AlertState = z.infer<typeof alertStateSchema>;

export const alertSeveritySchema = z.enum(['info', 'warn', 'critical']);
export type AlertSeverity = z.infer<typeof alertSeveritySchema>;

export const alertDataSourceSchema = z.enum(['sensor', 'forecast', 'calendar']);

export const alertSchema = z.object({
  id: uuidSchema,
  farmId: uuidSchema,
  plotId: uuidSchema,
  type: alertTypeSchema,
  /** With `plotId` and `type`, the alert's unique key. */
  date: isoDateSchema,
  severity: alertSeveritySchema,
  dataSource: alertDataSourceSchema,
  calculationInputs: calculationInputsSchema,
  /** Formatted from `calculationInputs` in the user's language at the time of the request. */
  reason: z.string(),
  action: z.string(),
  /** Whole litres (`L`) for irrigation; kilograms (`kg`) of N, P2O5 and K2O for nutrition. */
  quantity: z.number().nullable(),
  unit: z.string().nullable(),
  state: alertStateSchema,
  createdAt: timestampSchema,
  resolvedAt: timestampSchema.nullable(),
  revision: revisionSchema,
});
export type Alert = z.infer<typeof alertSchema>;

export const alertPatchSchema = z.object({ state: alertStateSchema });

export const alertQuerySchema = pageQuerySchema.extend({
  plotId: uuidSchema.optional(),
  type: alertTypeSchema.optional(),
});
export type AlertQuery = z.infer<typeof alertQuerySchema>;
