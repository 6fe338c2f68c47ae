import { emailSchema, type Credentials } from '@concert-history/protocol/account';
import {
  EMAIL_CODE_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '@concert-history/protocol/limits';
import { object, string, type ObjectSchema } from 'yup';

const email = string()
  .defined()
  .trim()
  .test(
    'email',
    'Enter an email address, such as name@example.com.',
    (text) => emailSchema.safeParse(text).success,
  );
const password = string()
  .defined()
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const signInFormSchema: ObjectSchema<Credentials> = object({
  email,
  password: password.min(1, 'Enter your password.'),
});

export const newCredentialsFormSchema: ObjectSchema<Credentials> = object({
  email,
  password: password.min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
});

export const codeFormSchema: ObjectSchema<{ code: string }> = object({
  code: string()
    .defined()
    // A pasted code can contain spaces.
    .transform((text: string) => text.replace(/\D/g, ''))
    .length(EMAIL_CODE_LENGTH, `Enter the ${EMAIL_CODE_LENGTH} digits from the email.`),
});
