import type { ContentTarget, ModerationCase, TargetType } from '@reencuentro/contracts/moderation';
import type { UpdateResult } from 'kysely';

import type { ViewerContext } from '#context';
import { reportablePhotos } from '#modules/albums/reportable';
import { reportableProfiles } from '#modules/members/reportable';
import { reportableOpportunities } from '#modules/opportunities/reportable';
import { reportableComments, reportablePosts } from '#modules/posts/reportable';

export type ReviewedItem = Pick<ModerationCase, 'id' | 'text' | 'targetRoute'> &
  Partial<Pick<ModerationCase, 'title' | 'details'>> & { authorId?: string };

/** What a domain provides for each kind of item that members can report. */
interface Reportable {
  /** Throws a 404 unless the viewer can see the item. */
  assertVisible(context: ViewerContext, id: string): Promise<unknown>;
  /** Ignores hiding, suspension and blocks. `ids` is not empty. */
  listForReview(context: ViewerContext, ids: string[]): Promise<ReviewedItem[]>;
}

interface Hideable {
  /** Runs in the caller's transaction. Triggers make media, notifications and counters follow. */
  setContentHidden(context: ViewerContext, id: string, hidden: boolean): Promise<UpdateResult>;
}

export const reportables: Record<TargetType, Reportable> &
  Record<ContentTarget['targetType'], Hideable> = {
  post: reportablePosts,
  comment: reportableComments,
  photo: reportablePhotos,
  opportunity: reportableOpportunities,
  user: reportableProfiles,
};
