import type { Mailer, MailMessage } from '../../apps/server/src/ports/mailer';

export interface FakeMailer extends Mailer {
  messages: MailMessage[];
  /** Returns the code in the last message to `email`. Throws if that message has none. */
  getEmailedCode: (email: string) => string;
}

export function createFakeMailer(onMessage?: (message: MailMessage) => void): FakeMailer {
  const messages: MailMessage[] = [];
  return {
    messages,
    sendMail(message) {
      messages.push(message);
      onMessage?.(message);
      return Promise.resolve();
    },
    getEmailedCode(email) {
      const lastMessage = messages.filter((message) => message.to === email.toLowerCase()).at(-1);
      const code = lastMessage?.text.match(/\b\d{6}\b/)?.[0];
      if (!code) throw new Error(`No code in the last message to email=${email}`);
      return code;
    },
  };
}
