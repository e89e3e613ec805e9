import { SECOND_MS } from '@copriti/core/time';
import { createTransport, type NodemailerError } from 'nodemailer';
import type { StoredFeedback } from './feedbackRepository';

const SMTP_TIMEOUT_MS = 15 * SECOND_MS;

interface MailerOptions {
  smtpUrl: string;
  sender: string;
  recipient: string;
}

interface FeedbackMailer {
  sendFeedback: (feedback: StoredFeedback) => Promise<void>;
}

export function createFeedbackMailer({ smtpUrl, sender, recipient }: MailerOptions): FeedbackMailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendFeedback({ id, type, message, email, createdAt }) {
      await transport
        .sendMail({
          from: { name: 'Copriti', address: sender },
          to: recipient,
          replyTo: email ?? undefined,
          date: createdAt,
          subject: `Copriti feedback #${id}: ${type}`,
          text: message,
        })
        .catch(({ code, responseCode }: NodemailerError) => {
          // The original error quotes the SMTP reply, which can hold an address, and would be logged.
          throw new Error(
            `SMTP failed for feedback ${id}: code ${code}, responseCode ${responseCode ?? 'none'}`,
          );
        });
    },
  };
}
