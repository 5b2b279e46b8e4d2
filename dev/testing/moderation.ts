import type { TargetType } from '@reencuentro/contracts/moderation';

import type { ApiClient } from './api-client';

export function reportItem(
  reporter: ApiClient,
  targetType: TargetType,
  { id }: { id: string },
  reason = 'Spam o estafa',
) {
  return reporter.call('POST', '/reports', { targetType, targetId: id, reason });
}

const DECISION_PATHS = {
  hide: '/admin/content/hide',
  restore: '/admin/content/restore',
  dismiss: '/admin/reports/dismiss',
};

export function moderateItem(
  admin: ApiClient,
  decision: keyof typeof DECISION_PATHS,
  targetType: TargetType,
  { id }: { id: string },
) {
  return admin.call('POST', DECISION_PATHS[decision], { targetType, targetId: id });
}

/** The paths whose response shows `text` to `viewer`. */
export async function findPathsShowing(
  viewer: ApiClient,
  paths: string[],
  text: string,
): Promise<string[]> {
  const responses = await Promise.all(paths.map((path) => viewer.request('GET', path)));
  return paths.filter(
    (_path, index) =>
      responses[index]?.status === 200 && JSON.stringify(responses[index].body).includes(text),
  );
}
