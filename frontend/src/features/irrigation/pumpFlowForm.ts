import { calculateDrumFlowLpm, plotInputSchema } from '@ritumitra/domain';
import { z } from 'zod';
import { createNumberInputSchema } from '../../components/forms';

const MAX_FILL_SECONDS = 3600;

const flowSchema = plotInputSchema.shape.pumpFlowLpm.unwrap().unwrap();

/** Validates the input of the chosen `method` only, and outputs the flow. */
export const pumpFlowFormSchema = z
  .discriminatedUnion('method', [
    z.object({
      method: z.literal('drum'),
      fillSeconds: createNumberInputSchema(z.number().min(1).max(MAX_FILL_SECONDS)),
      flowLpm: z.string(),
    }),
    z.object({
      method: z.literal('flow'),
      fillSeconds: z.string(),
      flowLpm: createNumberInputSchema(flowSchema),
    }),
  ])
  .transform((values) => ({
    pumpFlowLpm:
      values.method === 'drum' ? calculateDrumFlowLpm(values.fillSeconds) : values.flowLpm,
  }));
