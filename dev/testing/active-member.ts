import { sql } from 'kysely';

import {
  connectMembers,
  createAdministrator,
  createApprovedMember,
  type TestAccount,
} from './accounts';
import { createTestEvent } from './events';
import { uploadMedia } from './media';
import { moderateItem, reportItem } from './moderation';
import { publishOpportunity } from './opportunities';
import { type TestServer, waitForJobs } from './test-server';
import { buildResult, createTestTournament } from './tournaments';
import { readAsset } from '../assets/index';

/** Appears in every text that the active member writes, and in no other. */
export const ACTIVE_MEMBER_MARKER = 'zubizarreta';

async function publishPoll(author: TestAccount, text: string, mentionedMember: TestAccount) {
  return author.call('POST', '/posts', {
    text: `@tú ${text}`,
    mentions: [{ userId: mentionedMember.id, start: 0, end: 3 }],
    mediaKeys: [(await uploadMedia(author)).key],
    poll: { options: [text, 'No'], durationDays: 3 },
  });
}

async function reactToPost(member: TestAccount, postId: string, text: string) {
  const { poll } = await member.call('GET', `/posts/${postId}`);
  await member.call('PUT', `/posts/${postId}/like`);
  await member.call('PUT', `/posts/${postId}/vote`, { optionId: poll.options[0].id });
  return member.call('POST', `/posts/${postId}/comments`, { text });
}

/** The rows that an approval against the student records leaves. */
async function insertApprovalRows(
  { database, clock }: TestServer,
  adminId: string,
  userId: string,
) {
  await sql`
    with record_import as (
      insert into record_imports (added_count, updated_count, created_at) values (1, 0, now()) returning id
    ), record as (
      insert into student_records (import_id, full_name, grad_year, name_key, sort_name, search_document)
      select id, 'Xenia', 2005, 'xenia', 'xenia', '' from record_import returning id
    )
    insert into record_claims (user_id, record_id) select ${userId}, id from record
  `.execute(database);
  await database
    .insertInto('auditEntries')
    .values({
      actorId: adminId,
      action: 'approveUser',
      method: 'POST',
      hasTargetUser: true,
      targetUserId: userId,
      createdAt: clock.now(),
    })
    .execute();
}

/** A member who has used every feature, with a connection who has reacted to their content. */
export async function createActiveMember(server: TestServer) {
  const text = `Texto de ${ACTIVE_MEMBER_MARKER}`;
  const admin = await createAdministrator(server);
  const member = await createApprovedMember(server, {
    fullName: `Xenia ${ACTIVE_MEMBER_MARKER}`,
    email: `${ACTIVE_MEMBER_MARKER}@example.com`,
  });
  const connection = await createApprovedMember(server, {
    phone: '+56 9 8765 4321',
    studentId: 'LEG-0412',
  });
  const [blockedMember, blocker] = [
    await createApprovedMember(server),
    await createApprovedMember(server),
  ];

  await insertApprovalRows(server, admin.id, member.id);
  for (const bio of ['', text]) {
    await member.call('PATCH', '/me', {
      photoKey: (await uploadMedia(member)).key,
      bio,
      company: text,
    });
  }
  await member.call('PATCH', '/me', { fullName: `Ximena ${ACTIVE_MEMBER_MARKER}` });
  await member.call('PUT', '/me/push-token', {
    token: `push-${ACTIVE_MEMBER_MARKER}`,
    platform: 'ios',
  });
  await member.call('PATCH', '/me/notification-preferences', { gallery: false });
  await member.call('POST', '/auth/reset-request', { email: member.email });
  await member.call('GET', '/me/credential/code');
  await uploadMedia(member);
  await connectMembers(member, connection);
  await member.call('PUT', `/blocks/${blockedMember.id}`);
  await blocker.call('PUT', `/blocks/${member.id}`);

  const ownPost = await publishPoll(member, text, connection);
  const otherPost = await publishPoll(connection, 'Sí', member);
  await reactToPost(connection, ownPost.id, 'Qué bien');
  await reactToPost(connection, otherPost.id, 'Voten');
  await reactToPost(member, otherPost.id, text);
  await moderateItem(admin, 'hide', 'comment', await reactToPost(member, otherPost.id, text));
  await reportItem(member, 'post', otherPost, text);
  await reportItem(connection, 'user', member, 'Motivo confidencial');
  await reportItem(connection, 'opportunity', await publishOpportunity(member, { title: text }));

  const event = await createTestEvent(admin);
  await member.call('PUT', `/events/${event.id}/rsvp`, { answer: 'going' });
  await admin.call('PUT', `/events/${event.id}/check-ins/${member.id}`, {});
  const tournament = await createTestTournament(admin, [
    { name: 'Osos', memberIds: [member.id] },
    'Pumas',
  ]);
  await member.call('PUT', `${tournament.path}/follow`);
  await tournament.addMatch('Osos', 'Pumas', buildResult(2, 1));
  const video = await uploadMedia(member, await readAsset('goal.mp4'));
  await member.call(
    'POST',
    '/posts',
    {
      text,
      tournamentId: tournament.id,
      mediaKeys: [video.key],
      posterKey: (await uploadMedia(member)).key,
    },
    { 'idempotency-key': 'video' },
  );
  await waitForJobs(server);
  return { admin, member, connection, blocker, ownPost, otherPost, event, tournament };
}
