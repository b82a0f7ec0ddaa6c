import { z } from 'zod';

export const remoteConfigSchema = z.object({ customerCareNumber: z.string().nullable() });
export type RemoteConfig = z.infer<typeof remoteConfigSchema>;
