import { z } from '@hono/zod-openapi';

import { countCodePoints } from '../../http/schemas.js';
import { userSchema } from '../users/schemas.js';

const MAX_EMAIL_LENGTH = 254;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
export const RESET_CODE_LENGTH = 6;

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .refine((email) => email.length <= MAX_EMAIL_LENGTH && z.regexes.email.test(email), {
    error: 'must be an email address',
    params: { userMessage: 'Enter an email address like name@example.com.' },
  })
  .openapi({ format: 'email', maxLength: MAX_EMAIL_LENGTH });

const passwordSchema = z
  .string()
  .refine((password) => countCodePoints(password) <= MAX_PASSWORD_LENGTH, {
    error: `must have at most ${MAX_PASSWORD_LENGTH} code points`,
    params: { userMessage: `A password can have up to ${MAX_PASSWORD_LENGTH} characters.` },
  })
  .openapi({ maxLength: MAX_PASSWORD_LENGTH });

const newPasswordSchema = passwordSchema
  .refine((password) => countCodePoints(password) >= MIN_PASSWORD_LENGTH, {
    error: `must have at least ${MIN_PASSWORD_LENGTH} code points`,
    params: { userMessage: `Use a password with at least ${MIN_PASSWORD_LENGTH} characters.` },
  })
  .openapi({ minLength: MIN_PASSWORD_LENGTH, maxLength: MAX_PASSWORD_LENGTH });

const resetCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .refine((code) => code.length === RESET_CODE_LENGTH && /^\d+$/.test(code), {
    error: `must have ${RESET_CODE_LENGTH} digits`,
    params: { userMessage: `Enter the ${RESET_CODE_LENGTH}-digit code from the email.` },
  })
  .openapi({ example: '042917' });

export const signUpSchema = z
  .object({ email: emailSchema, password: newPasswordSchema })
  .openapi('SignUpRequest');

export const loginSchema = z
  .object({ email: emailSchema, password: passwordSchema })
  .openapi('LoginRequest');

export const passwordResetSchema = z.object({ email: emailSchema }).openapi('PasswordResetRequest');

export const passwordResetConfirmationSchema = z
  .object({ email: emailSchema, code: resetCodeSchema, password: newPasswordSchema })
  .openapi('PasswordResetConfirmation');

export const sessionSchema = z
  .object({ token: z.string(), emergencyToken: z.string(), user: userSchema })
  .openapi('Session');

export type Credentials = z.infer<typeof loginSchema>;
export type PasswordResetConfirmation = z.infer<typeof passwordResetConfirmationSchema>;
export type Session = z.infer<typeof sessionSchema>;
