import { accountEndpoints, type ProfileUpdate } from '@reencuentro/contracts/accounts';
import { credentialEndpoints } from '@reencuentro/contracts/credentials';
import { type Member, memberEndpoints, type Profile } from '@reencuentro/contracts/members';

import { callApi } from '@/api/client';

import { defineEntityType, expireQueries, invalidateQueries } from './cache';
import { updateCurrentUser } from './session';

export const memberEntity = defineEntityType<Member>('member');
export const profileEntity = defineEntityType<Profile>('profile');

export async function saveProfile(body: ProfileUpdate): Promise<void> {
  updateCurrentUser(await callApi(accountEndpoints.updateMe, { body }));
  invalidateQueries(
    memberEndpoints.getMember,
    memberEndpoints.listMembers,
    credentialEndpoints.getCredential,
  );
  // The member's photo may show in any other list too.
  expireQueries();
}
