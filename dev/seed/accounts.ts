import { fakerES as faker } from '@faker-js/faker';
import type { AppContext } from '@reencuentro/backend/context';
import { hashPassword } from '@reencuentro/backend/modules/accounts/passwords';
import { insertUser, type UserRow } from '@reencuentro/backend/modules/accounts/queries';
import { createAdmin, updateOwnAccount } from '@reencuentro/backend/modules/accounts/service';
import {
  approveApplicant,
  rejectApplicant,
} from '@reencuentro/backend/modules/admin-users/service';
import { requestConnection } from '@reencuentro/backend/modules/connections/service';
import { normalizeSearchText } from '@reencuentro/contracts/text';
import { subHours } from 'date-fns/subHours';

import { impersonateUser, type SeedContext } from './context';
import { TEST_PASSWORD, testLogins } from './logins';
import { seedUpload } from './media';
import { generatePerson, renderPortrait } from './people';

const MEMBER_COUNT = 320;
const CLASSMATE_COUNT = 24;
const APPLICANT_COUNT = 11;
const PORTRAIT_COUNT = 28;

export async function seedAccounts(context: AppContext): Promise<SeedContext> {
  const passwordHash = await hashPassword(TEST_PASSWORD);
  const now = context.clock.now();
  let accountCount = 0;

  function insertApplicant(maxAgeDays: number, fields: Partial<UserRow> = {}) {
    const person = { ...generatePerson(now.getFullYear() - 1), ...fields };
    const localPart = normalizeSearchText(person.fullName).split(' ').slice(0, 2).join('.');
    accountCount += 1;
    return insertUser(context.database, {
      email: `${localPart}${accountCount}@example.org`,
      studentId: faker.helpers.maybe(
        () => `${String(person.gradYear).slice(2)}-${faker.string.numeric(4)}`,
      ),
      createdAt: subHours(now, faker.number.int({ min: 1, max: maxAgeDays * 24 })),
      passwordHash,
      ...person,
    });
  }

  async function insertMember(fields?: Partial<UserRow>) {
    const applicant = await insertApplicant(400, fields);
    return approveApplicant(impersonateUser(context, admin, 30 * 24), applicant.id);
  }

  const admin = await createAdmin(context, {
    email: testLogins.admin,
    fullName: 'Carmen Vidal',
    password: TEST_PASSWORD,
  });
  const testMember = await insertMember({
    email: testLogins.member,
    fullName: 'Ana Pérez',
    gradYear: 2005,
    country: 'CL',
    city: 'Santiago',
    nickname: 'Anita',
    career: 'Arquitectura',
    jobTitle: 'Arquitecta',
    company: 'Estudio Norte',
    bio: 'Del 4.º B. Fui del coro y del equipo de vóleibol. Hoy diseño escuelas y bibliotecas.',
  });

  const members: UserRow[] = [];
  for (let index = 0; index < MEMBER_COUNT; index += 1) {
    const isClassmate = index < CLASSMATE_COUNT * 2 && index % 2 === 0;
    members.push(await insertMember(isClassmate ? { gradYear: testMember.gradYear } : {}));
  }

  for (const member of [testMember, ...members.slice(0, PORTRAIT_COUNT)]) {
    const memberContext = impersonateUser(context, member);
    member.photoKey = await seedUpload(memberContext, await renderPortrait());
    await updateOwnAccount(memberContext, { photoKey: member.photoKey });
  }

  await insertApplicant(3, {
    email: testLogins.applicant,
    fullName: 'José Núñez Vega',
    gradYear: 1998,
    country: 'CL',
    city: 'Santiago',
    studentId: '98-0412',
  });
  for (let index = 0; index < APPLICANT_COUNT; index += 1) await insertApplicant(3);
  const rejectedApplicant = await insertApplicant(9);
  await rejectApplicant(
    impersonateUser(context, admin),
    rejectedApplicant.id,
    'No encontramos tu nombre en esa promoción. Revisa el año de egreso.',
  );

  async function connectMembers(sender: UserRow, recipient: UserRow) {
    const hoursAgo = faker.number.int({ min: 200, max: 700 });
    await requestConnection(impersonateUser(context, sender, hoursAgo + 5), recipient.id);
    await requestConnection(impersonateUser(context, recipient, hoursAgo), sender.id);
  }

  const connections = members.slice(0, 12);
  for (const connection of connections) {
    await connectMembers(testMember, connection);
    for (const member of faker.helpers.arrayElements(members.slice(12, 80), 5)) {
      await connectMembers(connection, member);
    }
  }
  for (const member of members.slice(12, 14)) {
    await requestConnection(impersonateUser(context, member, 20), testMember.id);
  }
  for (const member of members.slice(14, 15)) {
    await requestConnection(impersonateUser(context, testMember, 48), member.id);
  }
  return { context, admin, testMember, members, connections };
}
