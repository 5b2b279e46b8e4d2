import { enqueueJob, type Job } from '#adapters/job-queue';
import type { AppContext } from '#context';

interface MailContent {
  subject: string;
  paragraphs: string[];
}

/** Sends at once, with the school's greeting and signature. Only jobs call it. */
export function sendMail(
  { mailer, config }: AppContext,
  recipient: { email: string; fullName: string },
  { subject, paragraphs }: MailContent,
): Promise<void> {
  const signature = `Oficina de exalumnos\n${config.SCHOOL_NAME}\n${config.PUBLIC_URL}`;
  return mailer.sendMail({
    to: recipient.email,
    subject: `${subject} · ${config.SCHOOL_NAME}`,
    text: [`Hola, ${recipient.fullName}:`, ...paragraphs, signature].join('\n\n'),
  });
}

// The address is read at send time, so the queue holds none and a deleted account gets no mail.
export const sendMailJob: Job<MailContent & { userId: string }> = {
  name: 'send_mail',
  async run(context, { userId, ...content }) {
    const recipient = await context.database
      .selectFrom('users')
      .select(['email', 'fullName'])
      .where('id', '=', userId)
      .where('status', '!=', 'deleted')
      .executeTakeFirst();
    if (recipient) await sendMail(context, recipient, content);
  },
};

export function enqueueMail(
  context: AppContext,
  userId: string,
  content: MailContent,
): Promise<void> {
  return enqueueJob(context, sendMailJob, { userId, ...content });
}
