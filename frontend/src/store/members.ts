import type { Member } from '@reencuentro/contracts/members';

import { defineEntityType } from './cache';

export const memberEntity = defineEntityType<Member>('member');
