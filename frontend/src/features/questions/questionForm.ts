import { questionInputSchema } from '@ritumitra/domain';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { LocalPhoto } from './preparePhoto';

export const questionFormSchema = questionInputSchema.omit({ id: true }).extend({
  // Required here, unlike in the API, so that the user chooses a plot or another crop.
  plotId: z.string().nullable(),
  // Empty until a crop is chosen. The API's own message for that is not translated.
  cropId: z.string().min(1),
  photos: z.array(z.custom<LocalPhoto>()),
});

export type QuestionForm = UseFormReturn<
  z.input<typeof questionFormSchema>,
  unknown,
  z.output<typeof questionFormSchema>
>;
