import { ApiClient, type ApiResponse } from './api-client';
import type { Audience } from './screen-samples';
import type { TestServer } from './test-server';
import { seedDatabase } from '../seed/index';
import { TEST_PASSWORD, testLogins } from '../seed/logins';

export interface SampleData {
  school: unknown;
  sessions: Partial<Record<Audience, { token: string; user: unknown }>>;
  /** The ids of seeded items, for the placeholders of `screenSamples`. */
  params: Record<string, string>;
}

/** Seeds the server's database and signs in each test login. */
export async function createSampleData(server: TestServer): Promise<SampleData> {
  await seedDatabase(server.context);
  const signIn = (email: string) =>
    server.anonymous.call('POST', '/auth/login', { email, password: TEST_PASSWORD });
  const sessions = {
    applicant: await signIn(testLogins.applicant),
    member: await signIn(testLogins.member),
    admin: await signIn(testLogins.admin),
  };

  const member = new ApiClient(server.url, sessions.member.token);
  async function findItem(path: string, isMatch: (item: ApiResponse['body']) => boolean = Boolean) {
    const item = (await member.call('GET', path)).items.find(isMatch);
    if (!item) throw new Error(`the seed data has no matching item in ${path}`);
    return item;
  }

  const post = await findItem('/posts', ({ media }) => media.length > 1);
  const tournament = await findItem('/tournaments', ({ status }) => status === 'active');
  const album = await findItem('/albums');
  const params = {
    post: post.id,
    postPhoto: post.media[0].key,
    member: (await findItem('/members/suggestions')).id,
    event: (await findItem('/events', ({ cover, isPast }) => cover && !isPast)).id,
    tournament: tournament.id,
    team: (await findItem(`/tournaments/${tournament.id}/teams`)).id,
    match: (await findItem(`/tournaments/${tournament.id}/matches`)).id,
    album: album.id,
    albumPhoto: (await findItem(`/albums/${album.id}/photos`)).id,
    opportunity: (await findItem('/opportunities')).id,
  };
  return { school: await member.call('GET', '/school'), sessions, params };
}
