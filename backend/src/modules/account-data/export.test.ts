import { createApplicant, createApprovedMember } from '@reencuentro/dev/testing/accounts';
import { createActiveMember } from '@reencuentro/dev/testing/active-member';
import { test } from '@reencuentro/dev/testing/vitest';
import { sql } from 'kysely';
import { expect } from 'vitest';

/** The key of the export that covers each column that references `users`. */
const EXPORT_KEYS = {
  'audit_entries.actor_id': 'auditEntries',
  'audit_entries.target_user_id': 'auditEntries',
  'blocks.blocker_id': 'blocks',
  'check_ins.user_id': 'checkIns',
  'comments.author_id': 'comments',
  'connections.from_id': 'connections',
  'connections.to_id': 'connections',
  'email_codes.user_id': 'emailCodeRequests',
  'likes.user_id': 'likes',
  'media.owner_id': 'media',
  'mentions.user_id': 'mentions',
  'muted_categories.user_id': 'notificationPreferences',
  'notification_recipients.user_id': 'notifications',
  'opportunities.author_id': 'opportunities',
  'players.user_id': 'teams',
  'poll_votes.user_id': 'pollVotes',
  'posts.author_id': 'posts',
  'record_claims.user_id': 'studentRecords',
  'reports.reporter_id': 'reports',
  'rsvps.user_id': 'rsvps',
  'sessions.user_id': 'sessions',
  'tournament_followers.user_id': 'followedTournaments',
};

/** Why the other references are not exported. */
const EXCLUDED_REFERENCES = {
  'blocks.blocked_id': "the blocker's private data",
  'credential_codes.user_id': 'secrets that last 90 seconds',
  'idempotency_keys.user_id': 'only ids of rows that are exported',
  'moderation_cases.user_id': "the reporters' private data",
  'notifications.actor_id': "other members' inboxes, which quote exported rows",
  'record_matches.user_id': "an unverified match may be another person's record",
};

/** A secret, and two columns derived from the profile. */
const EXCLUDED_USER_COLUMNS = ['passwordHash', 'searchDocument', 'sortName'];

test('every reference to users is exported or has a reason not to be', async ({ server }) => {
  const { rows } = await sql`
    select conrelid::regclass || '.' || attname as reference
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = any(conkey)
    where confrelid = 'users'::regclass
  `.execute(server.database);

  expect(rows.map(({ reference }) => reference).sort()).toEqual(
    Object.keys({ ...EXPORT_KEYS, ...EXCLUDED_REFERENCES }).sort(),
  );
});

test("an applicant's export has every column of their account", async ({ server }) => {
  const applicant = await createApplicant(server);
  const { user } = await applicant.call('GET', '/me/export');
  const row = await server.database.selectFrom('users').selectAll().executeTakeFirst();

  expect(
    Object.keys(row)
      .filter((column) => !(column in user))
      .sort(),
  ).toEqual(EXCLUDED_USER_COLUMNS);
});

test("the export holds all of a member's data, no secret and nothing private of others", async ({
  server,
}) => {
  const { member, connection, blocker } = await createActiveMember(server);
  const dataExport = await member.call('GET', '/me/export');

  expect(
    Object.values(EXPORT_KEYS).filter((key) => Object.keys(dataExport[key]).length === 0),
  ).toEqual([]);
  expect(dataExport).toMatchObject({
    connections: [{ memberId: connection.id, state: 'connected' }],
    comments: [{ hidden: false }, { hidden: true }],
    pollVotes: [{ label: 'Sí' }],
    notificationPreferences: { gallery: false },
  });
  const downloads = await Promise.all(dataExport.media.map(({ url }) => fetch(url)));
  expect(downloads.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200]);

  const { rows } = await sql`
    select password_hash as secret from users union select token_hash from sessions
    union select code_hash from email_codes union select token from push_tokens
    union select code from credential_codes
  `.execute(server.database);
  const privateValues = [
    connection.email,
    connection.phone,
    connection.studentId,
    blocker.id,
    'Motivo confidencial',
  ];
  for (const value of [...rows.map(({ secret }) => secret), ...privateValues]) {
    expect(JSON.stringify(dataExport)).not.toContain(value);
  }
});

test('the export does not tell a sender that their request was declined', async ({ server }) => {
  const sender = await createApprovedMember(server);
  const recipient = await createApprovedMember(server);
  const request = await sender.call('POST', '/connections', { toId: recipient.id });
  await recipient.call('POST', `/connections/${request.id}/decline`);

  expect((await sender.call('GET', '/me/export')).connections).toMatchObject([{ state: 'sent' }]);
  expect((await recipient.call('GET', '/me/export')).connections).toMatchObject([
    { state: 'declined' },
  ]);
});
