import { blockEndpoints } from '@reencuentro/contracts/blocks';
import { moderationEndpoints } from '@reencuentro/contracts/moderation';

import { implementEndpoints, type ServerModule } from '#http/routes';

import { blockMember, listBlockedMembers, unblockMember } from './blocks';
import { dismissReports, hideContent, restoreContent } from './decisions';
import { sendReportNoticeJob } from './notice';
import { countOpenReports, listModerationCases } from './queue';
import { createReport } from './reports';

export const moderationModule: ServerModule = {
  routes: [
    ...implementEndpoints(moderationEndpoints, {
      createReport: (context, { body }) => createReport(context, body),
      listModerationCases: (context, { query }) => listModerationCases(context, query),
      countOpenReports,
      dismissReports: (context, { body }) => dismissReports(context, body),
      hideContent: (context, { body }) => hideContent(context, body),
      restoreContent: (context, { body }) => restoreContent(context, body),
    }),
    ...implementEndpoints(blockEndpoints, {
      listBlockedMembers: (context, { query }) => listBlockedMembers(context, query.cursor),
      blockMember: (context, { params }) => blockMember(context, params.userId),
      unblockMember: (context, { params }) => unblockMember(context, params.userId),
    }),
  ],
  jobs: [sendReportNoticeJob],
};
