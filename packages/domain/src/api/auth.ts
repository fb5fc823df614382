import { z } from 'zod';
import { digitsSchema, emailSchema, idSchema } from '../validation/fields';
import { tagRule } from '../validation/rules';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

export const oneTimeCodeSchema = digitsSchema.refine(
  (code) => /^\d{6}$/.test(code),
  tagRule('invalidCode'),
);

export const codeRequestSchema = z.object({ email: emailSchema });
export const codeCredentialsSchema = z.object({ email: emailSchema, code: oneTimeCodeSchema });
const codeSignInSchema = codeCredentialsSchema.extend({
  /** The id that `email` had on this phone. An account that a restore has lost gets it back. */
  previousUserId: idSchema.optional(),
});
export const passwordCredentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
});
export const credentialsSchema = z.union([codeSignInSchema, passwordCredentialsSchema]);

/** Sets the first or a new password. The code proves the address. */
export const passwordResetSchema = codeSignInSchema.extend({
  password: z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH),
});

export const refreshRequestSchema = z.object({
  refreshToken: z.string().min(1).max(200),
  /** Random. The client reuses it until it has stored the reply, so a lost reply can be retried. */
  requestId: z.string().min(1).max(200),
});

export const sessionTokensSchema = z.object({
  userId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
});

export type CodeCredentials = z.infer<typeof codeCredentialsSchema>;
export type CodeSignIn = z.infer<typeof codeSignInSchema>;
export type PasswordCredentials = z.infer<typeof passwordCredentialsSchema>;
export type Credentials = z.infer<typeof credentialsSchema>;
export type PasswordReset = z.infer<typeof passwordResetSchema>;
export type RefreshRequest = z.infer<typeof refreshRequestSchema>;
export type SessionTokens = z.infer<typeof sessionTokensSchema>;
