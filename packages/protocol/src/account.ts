import { z } from 'zod';
import { EMAIL_CODE_LENGTH, MAX_EMAIL_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from './limits';
import { idSchema } from './records';

const MAX_TOKEN_LENGTH = 4096;

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());
const passwordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);
const tokenSchema = z.string().min(1).max(MAX_TOKEN_LENGTH);

export const codeRequestSchema = z.object({
  email: emailSchema,
  purpose: z.enum(['registration', 'passwordReset']),
});

/** The password travels with the code, so only the reader of the mailbox can choose it. */
export const codeConfirmationSchema = codeRequestSchema.extend({
  code: z.string().length(EMAIL_CODE_LENGTH).regex(/^\d+$/),
  password: passwordSchema.min(MIN_PASSWORD_LENGTH),
});

export const credentialsSchema = z.object({ email: emailSchema, password: passwordSchema });

export const appleNonceSchema = z.object({ nonce: tokenSchema });
export const appleCredentialsSchema = appleNonceSchema.extend({
  identityToken: tokenSchema,
  authorizationCode: tokenSchema,
});

export const accessTokenSchema = z.object({ accessToken: tokenSchema });
export const refreshTokenSchema = z.object({ refreshToken: tokenSchema });

/** `email` is null for an account that signs in with Apple. */
const accountSchema = z.object({ ownerId: idSchema, email: z.string().nullable() });

export const sessionSchema = z.object({
  account: accountSchema,
  accessToken: tokenSchema,
  refreshToken: tokenSchema,
});

export type CodeRequest = z.infer<typeof codeRequestSchema>;
export type CodePurpose = CodeRequest['purpose'];
export type CodeConfirmation = z.infer<typeof codeConfirmationSchema>;
export type Credentials = z.infer<typeof credentialsSchema>;
export type AppleCredentials = z.infer<typeof appleCredentialsSchema>;
export type Account = z.infer<typeof accountSchema>;
export type Session = z.infer<typeof sessionSchema>;
