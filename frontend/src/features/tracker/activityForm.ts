import {
  type Activity,
  activityInputSchema,
  INPUT_UNITS_BY_TYPE,
  toPaise,
  toRupees,
} from '@ritumitra/domain';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { createOptionalNumberInputSchema } from '../../components/forms';

const fieldSchemas = activityInputSchema.shape;

export const activityFormSchema = activityInputSchema
  .pick({ plotId: true, date: true, type: true, notes: true })
  .extend({
    cost: createOptionalNumberInputSchema(fieldSchemas.cost.unwrap()),
    inputQty: createOptionalNumberInputSchema(fieldSchemas.inputQty.unwrap().unwrap()),
    inputUnit: fieldSchemas.inputUnit.unwrap(),
    isFinalHarvest: fieldSchemas.isFinalHarvest.unwrap(),
  })
  .transform((values) => ({
    ...values,
    cost: toRupees(toPaise(values.cost ?? 0)),
    inputUnit: values.inputQty === null ? null : values.inputUnit,
  }));

type ActivityFormInput = z.input<typeof activityFormSchema>;
export type ActivityFormOutput = z.output<typeof activityFormSchema>;
export type ActivityForm = UseFormReturn<ActivityFormInput, unknown, ActivityFormOutput>;

/** The values that are known when the form opens. */
export type ActivityDraft = Partial<Activity> & Pick<Activity, 'plotId' | 'date'>;

export function toActivityFormInput({
  plotId,
  date,
  type,
  notes = '',
  cost = 0,
  inputQty = null,
  inputUnit = null,
  isFinalHarvest = false,
}: ActivityDraft): Partial<ActivityFormInput> {
  return {
    plotId,
    date,
    type,
    notes,
    cost: cost > 0 ? String(cost) : '',
    inputQty: String(inputQty ?? ''),
    inputUnit: type && inputQty === null ? INPUT_UNITS_BY_TYPE[type][0] : inputUnit,
    isFinalHarvest: type === 'harvesting' && isFinalHarvest,
  };
}
