import { adminUserEndpoints } from '@reencuentro/contracts/admin-users';
import { moderationEndpoints } from '@reencuentro/contracts/moderation';

import { useQuery } from '@/hooks/useQuery';
import { useIsAdmin } from '@/store/session';

/** What waits for an administrator's decision; zeros for other members. */
export function useWaitingWork() {
  const options = { isEnabled: useIsAdmin() };
  const { pendingCount = 0, changeRequestCount = 0 } =
    useQuery(adminUserEndpoints.countApplicants, {}, options).data ?? {};
  const reportCount =
    useQuery(moderationEndpoints.countOpenReports, {}, options).data?.openCount ?? 0;
  return {
    pendingCount,
    changeRequestCount,
    reportCount,
    totalCount: pendingCount + changeRequestCount + reportCount,
  };
}
