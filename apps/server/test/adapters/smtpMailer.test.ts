import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { createSmtpMailer } from '../../src/adapters/smtpMailer';

const MESSAGE = { to: 'fan@example.com', subject: 'Your code', text: 'Your code is 123456.' };
const deliveries = [];

const smtpServer = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  allowInsecureAuth: true,
  disableReverseLookup: true,
  onAuth: ({ username, password }, _session, callback) =>
    password === 'secret' ? callback(null, { user: username }) : callback(new Error('Invalid password')),
  async onData(stream, { envelope }, callback) {
    const recipients = envelope.rcptTo.map((recipient) => recipient.address);
    deliveries.push({ sender: envelope.mailFrom.address, recipients, source: await text(stream) });
    callback();
  },
});

beforeAll(() => new Promise((resolve) => smtpServer.listen(0, '127.0.0.1', resolve)));
afterAll(() => new Promise((resolve) => smtpServer.close(resolve)));

function createMailer(password) {
  const smtpUrl = `smtp://mailer:${password}@127.0.0.1:${smtpServer.server.address().port}`;
  return createSmtpMailer(smtpUrl, 'Concert History <no-reply@example.com>');
}

test('the mailer delivers a message over SMTP', async () => {
  await createMailer('secret').sendMail(MESSAGE);

  expect(deliveries).toEqual([
    {
      sender: 'no-reply@example.com',
      recipients: ['fan@example.com'],
      source: expect.stringMatching(/Subject: Your code\r\n.*Your code is 123456\./s),
    },
  ]);
});

test('the mailer rejects when the SMTP server refuses it', async () => {
  await expect(createMailer('wrong').sendMail(MESSAGE)).rejects.toMatchObject({ code: 'EAUTH' });
});
