import {
  type NotificationPreferences,
  optionalCategories,
} from '@reencuentro/contracts/notifications';

import { runInTransaction, type ViewerContext } from '#context';

export async function getNotificationPreferences({
  database,
  viewer,
}: ViewerContext): Promise<NotificationPreferences> {
  const mutedRows = await database
    .selectFrom('mutedCategories')
    .select('category')
    .where('userId', '=', viewer.id)
    .execute();
  return Object.fromEntries(
    optionalCategories.map((category) => [
      category,
      !mutedRows.some((row) => row.category === category),
    ]),
  ) as NotificationPreferences;
}

export function updateNotificationPreferences(
  context: ViewerContext,
  changes: Partial<NotificationPreferences>,
): Promise<NotificationPreferences> {
  return runInTransaction(context, async (context) => {
    const { database, viewer } = context;
    for (const category of optionalCategories) {
      if (changes[category] === undefined) continue;
      const statement = changes[category]
        ? database
            .deleteFrom('mutedCategories')
            .where('userId', '=', viewer.id)
            .where('category', '=', category)
        : database
            .insertInto('mutedCategories')
            .values({ userId: viewer.id, category })
            .onConflict((conflict) => conflict.doNothing());
      await statement.execute();
    }
    return getNotificationPreferences(context);
  });
}
