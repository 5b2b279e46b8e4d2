import { linkPaths } from '@reencuentro/contracts/links';

import { createQueueNotice } from '#modules/notifications/queue-notice';

import { countOpenReports } from './queue';

export const { job: sendReportNoticeJob, scheduleNotice: scheduleReportNotice } = createQueueNotice(
  {
    jobName: 'send_report_notice',
    targetId: 'b3a7e0c4-52f9-4d18-8a6e-71c90d3f5e24',
    async describeQueue(context) {
      const { openCount } = await countOpenReports(context);
      if (openCount === 0) return undefined;
      return {
        title: 'Hay reportes por revisar',
        body: `Tienes ${openCount} ${openCount === 1 ? 'caso pendiente' : 'casos pendientes'}.`,
        targetRoute: linkPaths.reports,
      };
    },
  },
);
