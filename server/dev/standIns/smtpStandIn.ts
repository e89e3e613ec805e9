import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { Environment } from '../../src/config';
import type { Fault } from './injectFault';

export interface ReceivedMail extends Pick<Email, 'from' | 'replyTo' | 'date' | 'subject' | 'text' | 'html'> {
  recipients: string[];
}

interface SmtpStandIn {
  environment: Environment;
  listMails: () => ReceivedMail[];
  close: () => void;
}

/** An SMTP server on loopback that keeps its mail in memory. Any fault makes it refuse the recipient. */
export async function startSmtpStandIn(getFault: () => Fault | undefined): Promise<SmtpStandIn> {
  const mails: ReceivedMail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      if ((getFault() ?? 'none') === 'none') return callback();
      callback(Object.assign(new Error(`Mailbox ${address} is unavailable`), { responseCode: 450 }));
    },
    onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      buffer(stream)
        .then((source) => PostalMime.parse(source))
        .then(({ from, replyTo, date, subject, text, html }) => {
          mails.push({ recipients, from, replyTo, date, subject, text, html });
          callback();
        }, callback);
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    environment: {
      SMTP_URL: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
      FEEDBACK_RECIPIENT: 'nonna@copriti.example',
    },
    listMails: () => mails,
    close: () => server.close(),
  };
}
