import {
  connectMembers,
  createAdministrator,
  createApplicant,
  createApprovedMember,
} from '@reencuentro/dev/testing/accounts';
import { createTestAlbum } from '@reencuentro/dev/testing/albums';
import { createTestEvent } from '@reencuentro/dev/testing/events';
import { reportItem } from '@reencuentro/dev/testing/moderation';
import { publishOpportunity } from '@reencuentro/dev/testing/opportunities';
import { receiveMail } from '@reencuentro/dev/testing/test-server';
import { createTestTournament } from '@reencuentro/dev/testing/tournaments';

import { getText } from './support/actions';
import { expect, test } from './support/fixtures';

const buildMarkup = (fieldName) => `"><x-tag>${fieldName}&amp;</x-tag>`;

/** Distinct markup for each field, so that each can be found on its screen. */
function buildFields(fieldNames) {
  return Object.fromEntries(fieldNames.split(' ').map((name) => [name, buildMarkup(name)]));
}

const APPLICATION_FIELDS = 'fullName city studentId';
const PROFILE_FIELDS = 'fullName city nickname nameAtSchool company career jobTitle bio';
const EVENT_FIELDS = 'title place description';
const OPPORTUNITY_FIELDS = 'title organization city description';

async function expectLiteralText(page, fieldNames) {
  for (const markup of Object.values(buildFields(fieldNames))) {
    await expect(getText(page, markup).first(), page.url()).toBeVisible();
  }
  await expect(page.locator('x-tag')).toHaveCount(0);
}

test('markup in every text field stays text in the app, the public pages and mail', async ({
  server,
  openApp,
}) => {
  server.context.config.SCHOOL_NAME = buildMarkup('school');
  const admin = await createAdministrator(server);
  const member = await createApprovedMember(server, buildFields(PROFILE_FIELDS));
  const applicant = await createApplicant(server, buildFields(APPLICATION_FIELDS));
  await connectMembers(member, admin);
  const post = await member.call('POST', '/posts', {
    text: buildMarkup('post'),
    mentions: [{ userId: admin.id, start: 0, end: 9 }],
    poll: { options: [buildMarkup('option'), 'No'], durationDays: 1 },
  });
  await member.call('POST', `/posts/${post.id}/comments`, { text: buildMarkup('comment') });
  await reportItem(admin, 'post', post, buildMarkup('reason'));
  const opportunity = await publishOpportunity(member, buildFields(OPPORTUNITY_FIELDS));
  const event = await createTestEvent(admin, buildFields(EVENT_FIELDS));
  const { albumPath, photos } = await createTestAlbum(admin, 1, buildFields('title'));
  await admin.call('PATCH', `/photos/${photos[0].id}`, buildFields('caption'));
  const team = { name: buildMarkup('team'), memberIds: [], guestNames: [buildMarkup('guest')] };
  const tournament = await createTestTournament(admin, [team, 'Pumas']);
  await admin.call('PATCH', tournament.path, buildFields('name season sport'));
  await tournament.addMatch(team.name, 'Pumas', buildFields('venue'));
  const { code } = await member.call('GET', '/me/credential/code');

  const page = await openApp(admin);
  for (const [path, fieldNames, collapsedCardTitle] of [
    [`/verify/${code}`, 'fullName'],
    ...['/terms', '/privacy', '/support', '/delete-account'].map((pagePath) => [
      pagePath,
      'school',
    ]),
    ['/', 'school post'],
    [`/posts/${post.id}`, 'fullName post option comment'],
    [`/members/${member.id}`, PROFILE_FIELDS],
    ['/notifications', 'fullName post title'],
    [`/opportunities/${opportunity.id}`, OPPORTUNITY_FIELDS],
    [`/events/${event.id}`, EVENT_FIELDS],
    [albumPath, 'title'],
    [`${albumPath}/photos/${photos[0].id}`, 'caption'],
    [`${tournament.path}?tab=matches`, 'name season sport team venue'],
    [`${tournament.path}?tab=teams`, 'guest', team.name],
    ['/admin/reports', 'post option reason'],
    ['/admin/approvals', APPLICATION_FIELDS],
  ]) {
    await page.goto(path);
    if (collapsedCardTitle) await getText(page, collapsedCardTitle).click();
    await expectLiteralText(page, fieldNames);
  }

  await admin.call('POST', `/admin/users/${applicant.id}/reject`, buildFields('reason'));
  await expectLiteralText(await openApp(applicant), 'reason');
  // The test inbox converts an HTML message to text, which would drop the tags.
  const { text } = await receiveMail(server, applicant.email, /solicitud/);
  for (const markup of Object.values(buildFields('fullName reason school')))
    expect(text).toContain(markup);
});
