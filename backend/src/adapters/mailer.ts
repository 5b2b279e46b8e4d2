import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 30_000;

/** Mail is plain text, so that members' words are never interpreted as markup. */
export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}

export function createSmtpMailer(settings: {
  SMTP_URL: string;
  MAIL_FROM: string;
  SUPPORT_EMAIL: string;
}): Mailer {
  const transport = createTransport(
    { url: settings.SMTP_URL, connectionTimeout: SMTP_TIMEOUT_MS, socketTimeout: SMTP_TIMEOUT_MS },
    { from: settings.MAIL_FROM, replyTo: settings.SUPPORT_EMAIL },
  );
  return {
    async sendMail(message) {
      await transport.sendMail(message);
    },
  };
}
