import { linkPaths } from '@reencuentro/contracts/links';

import { createQueueNotice } from '#modules/notifications/queue-notice';

import { countWaitingReviews } from './queries';

function describeCount(count: number, subject: string): string | false {
  return count > 0 && `${count} ${count === 1 ? 'solicitud' : 'solicitudes'} de ${subject}`;
}

export const { job: sendReviewNoticeJob, scheduleNotice: scheduleReviewNotice } = createQueueNotice(
  {
    jobName: 'send_review_notice',
    targetId: '5f0c1a52-7d1e-4b6a-9c53-0e8a41d2b7f1',
    async describeQueue({ database }) {
      const { pendingCount, changeRequestCount } = await countWaitingReviews(database);
      const counts = [
        describeCount(pendingCount, 'ingreso'),
        describeCount(changeRequestCount, 'cambio de datos'),
      ].filter(Boolean);
      if (counts.length === 0) return undefined;
      return {
        title: 'Hay solicitudes por revisar',
        body: `Tienes ${counts.join(' y ')}.`,
        targetRoute:
          pendingCount > 0 ? linkPaths.approvals : `${linkPaths.approvals}?queue=changes`,
      };
    },
  },
);
