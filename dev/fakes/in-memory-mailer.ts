import type { Mailer, MailMessage } from '@reencuentro/backend/adapters/mailer';

export class InMemoryMailer implements Mailer {
  readonly messages: MailMessage[] = [];

  constructor(private readonly onMessage?: (message: MailMessage) => void) {}

  async sendMail(message: MailMessage): Promise<void> {
    this.messages.push(message);
    this.onMessage?.(message);
  }
}
