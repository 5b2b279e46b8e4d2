import { expect, test } from 'vitest';

import { adminUserEndpoints } from './admin-users';
import { opportunityEndpoints } from './opportunities';
import { postEndpoints } from './posts';

test.for([
  { ...postEndpoints.listPosts, filterName: 'tournamentId' },
  { ...opportunityEndpoints.listOpportunities, filterName: 'type' },
  { ...adminUserEndpoints.listUsers, filterName: 'status' },
])('$path ignores an empty $filterName and rejects an invalid one', ({ query, filterName }) => {
  expect(query.parse({ [filterName]: '' })).toEqual(query.parse({}));
  expect(query.safeParse({ [filterName]: 'invalid' }).success).toBe(false);
});
