import type { CodePurpose } from '@concert-history/protocol/account';
import { EMAIL_CODE_LIFETIME_MINUTES } from '@concert-history/protocol/limits';
import type { MailMessage } from '../../ports/mailer';

type EmailContent = Omit<MailMessage, 'to'>;

const FOOTER = "If you didn't ask for this, you can ignore this email.";

const CODE_ACTIONS: Record<CodePurpose, string> = {
  registration: 'confirm your email address',
  passwordReset: 'choose a new password',
};

/** Sent instead of a code, so that only the reader of the mailbox learns whether it has an account. */
export const NO_CODE_EMAILS: Record<CodePurpose, EmailContent> = {
  registration: {
    subject: 'You already have a Concert History account',
    text: `This address already has an account. Sign in with your password, or reset it in the app.\n\n${FOOTER}`,
  },
  passwordReset: {
    subject: 'No Concert History account for this address',
    text: `This address has no account, so there is no password to reset. You may have used another address or Sign in with Apple.\n\n${FOOTER}`,
  },
};

export function buildCodeEmail(purpose: CodePurpose, code: string): EmailContent {
  return {
    subject: `${code} is your Concert History code`,
    text: [
      `Your code is ${code}.`,
      `Enter it in Concert History to ${CODE_ACTIONS[purpose]}. It works for ${EMAIL_CODE_LIFETIME_MINUTES} minutes.`,
      FOOTER,
    ].join('\n\n'),
  };
}
