import { parseArgs } from 'node:util';
import { phoneInputSchema, roleSchema, userNameSchema } from '@ritumitra/domain';
import { z } from 'zod';
import type { ServerContext } from '../common/context';
import { appointUser } from '../features/profile';

const optionsSchema = z.object({
  phone: phoneInputSchema,
  name: userNameSchema,
  role: z.string().trim().toLowerCase().pipe(roleSchema),
});

/** Creates an account, or changes the name and role of the account that has the phone number. */
export async function runCreateUser(context: ServerContext, args: string[]): Promise<void> {
  const { values } = parseArgs({
    args,
    options: { phone: { type: 'string' }, name: { type: 'string' }, role: { type: 'string' } },
  });
  const options = optionsSchema.safeParse(values);
  if (!options.success) throw new Error(z.prettifyError(options.error));

  const user = await appointUser(context, options.data);
  console.log(`Saved ${user.role} ${user.name} with id ${user.id}.`);
}
