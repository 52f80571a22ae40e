import { once } from 'node:events';
import type { Mail } from '@wind-band/server/ports/mailer';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on loopback that appends what it receives to `mails`. */
export async function startSmtpInbox() {
  const mails: Mail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, callback) {
      const { subject, text } = await simpleParser(stream);
      mails.push({ to: session.envelope.rcptTo[0].address, subject, text });
      callback();
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');

  return {
    mails,
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
