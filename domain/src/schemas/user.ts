import { z } from 'zod';
import { languageSchema, revisionSchema, timestampSchema, uuidSchema } from './common';

export const ROLES = ['farmer', 'expert', 'admin'] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

export const userNameSchema = z.string().trim().min(1).max(80);
export const districtSchema = z.string().trim().min(1).max(80);

/** Whether each alert type sends a notification. The alert list ignores these. */
export const alertTogglesSchema = z.object({
  irrigation: z.boolean(),
  pest: z.boolean(),
  nutrition: z.boolean(),
  weather: z.boolean(),
});
export type AlertToggles = z.infer<typeof alertTogglesSchema>;

export const userSchema = z.object({
  id: uuidSchema,
  /** E.164, such as `+919876543210`. */
  phone: z.string(),
  name: userNameSchema.nullable(),
  district: districtSchema.nullable(),
  language: languageSchema,
  role: roleSchema,
  alertToggles: alertTogglesSchema,
  createdAt: timestampSchema,
  revision: revisionSchema,
});
export type User = z.infer<typeof userSchema>;

export const profilePatchSchema = z
  .object({
    name: userNameSchema,
    district: districtSchema,
    language: languageSchema,
    alertToggles: alertTogglesSchema.partial(),
  })
  .partial();
export type ProfilePatch = z.infer<typeof profilePatchSchema>;

/** A phone number as typed; `parsePhoneInput` normalises it. */
export const phoneInputSchema = z.string().max(40);

export const codeRequestSchema = z.object({
  phone: phoneInputSchema,
  language: languageSchema.optional(),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_VALIDITY_MINUTES = 10;

export const codeVerificationSchema = z.object({
  phone: phoneInputSchema,
  code: z.string().max(40),
});
export type CodeVerification = z.infer<typeof codeVerificationSchema>;

export const signInResultSchema = z.object({ token: z.string(), user: userSchema });
export type SignInResult = z.infer<typeof signInResultSchema>;
