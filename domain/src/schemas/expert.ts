import { z } from 'zod';
import { activitySchema } from './activity';
import { alertSchema } from './alert';
import { languageSchema, pageQuerySchema, slugSchema } from './common';
import { plotSchema } from './plot';
import { questionMessageSchema, questionSchema } from './question';
import { linkedStationSchema } from './station';

// Responses are serialised with these schemas, so an expert receives no field that they omit.

export const queueQuerySchema = pageQuerySchema.extend({
  language: languageSchema.optional(),
  cropId: slugSchema.optional(),
});
export type QueueQuery = z.infer<typeof queueQuerySchema>;

export const ASSIGNMENT_GROUPS = ['needs_reply', 'answered', 'closed'] as const;
export type AssignmentGroup = (typeof ASSIGNMENT_GROUPS)[number];

export const assignmentQuerySchema = pageQuerySchema.extend({
  group: z.enum(ASSIGNMENT_GROUPS).optional(),
});
export type AssignmentQuery = z.infer<typeof assignmentQuerySchema>;

/** An item of `GET /expert/queue` and `GET /expert/questions`. */
export const expertQuestionSchema = questionSchema.extend({
  farmerName: z.string().nullable(),
  district: z.string().nullable(),
});
export type ExpertQuestion = z.infer<typeof expertQuestionSchema>;

const plotContextSchema = plotSchema
  .pick({
    cropId: true,
    sowingDate: true,
    areaAcres: true,
    irrigation: true,
    soilType: true,
    status: true,
  })
  .extend({
    /** Newest first, as are `alerts`. */
    activities: z.array(
      activitySchema.pick({
        id: true,
        date: true,
        type: true,
        notes: true,
        inputQty: true,
        inputUnit: true,
      }),
    ),
    alerts: z.array(alertSchema),
    station: linkedStationSchema.pick({ latestReading: true, rainTodayMm: true }).nullable(),
  });
export type PlotContext = z.infer<typeof plotContextSchema>;

/** The result of `GET /expert/questions/:id`. */
export const expertThreadSchema = expertQuestionSchema.extend({
  messages: z.array(questionMessageSchema),
  /** Null when the question names no plot, or `isPlotSharedWith` is false. */
  plot: plotContextSchema.nullable(),
});
export type ExpertThread = z.infer<typeof expertThreadSchema>;
