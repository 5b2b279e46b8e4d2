import { selectUsers, updateUser } from '@reencuentro/backend/modules/accounts/queries';
import { updateOwnAccount } from '@reencuentro/backend/modules/accounts/service';
import { mergeRecords } from '@reencuentro/backend/modules/student-records/merge';
import { createRecordRowBuilder } from '@reencuentro/backend/modules/student-records/record-keys';
import type { RecordValues } from '@reencuentro/contracts/student-records';
import { subHours } from 'date-fns/subHours';

import { impersonateUser, type SeedContext } from './context';

const FILE_NAME = 'Padrón histórico.xlsx';

/** Gives the queue every kind of match, two change requests, and the audit log its first entries. */
export async function seedStudentRecords({ context, admin, members }: SeedContext): Promise<void> {
  const { database } = context;
  const applicants = await selectUsers(database)
    .where('status', '=', 'pending')
    .orderBy('createdAt')
    .orderBy('email')
    .execute();
  const [confirmedApplicant, unlistedApplicant, misdatedApplicant, duplicateApplicant] = applicants;
  const [claimant, renamedMember, misdatedMember] = members.slice(100);
  if (
    !confirmedApplicant ||
    !duplicateApplicant ||
    !claimant ||
    !renamedMember ||
    !misdatedMember
  ) {
    throw new Error('seedStudentRecords needs 4 applicants and 103 members');
  }

  const records = [...applicants, ...members].flatMap((user): RecordValues[] => {
    const { fullName, gradYear, studentId, email } = user;
    if (gradYear === null || user === unlistedApplicant || user === duplicateApplicant) return [];
    const isMisdated = user === misdatedApplicant || user === misdatedMember;
    return [
      {
        fullName,
        studentId,
        gradYear: gradYear + Number(isMisdated),
        email: gradYear > 2000 || user === confirmedApplicant ? email : null,
      },
    ];
  });
  await mergeRecords(
    impersonateUser(context, admin, 30),
    [JSON.stringify(records.map(createRecordRowBuilder()))],
    { fileName: FILE_NAME },
  );

  await updateUser(database, confirmedApplicant.id, { isEmailConfirmed: true });
  await updateUser(database, duplicateApplicant.id, {
    fullName: claimant.fullName,
    gradYear: claimant.gradYear,
    studentId: null,
    email: claimant.email.replace('.org', '.net'),
  });
  await updateOwnAccount(impersonateUser(context, renamedMember), {
    fullName: renamedMember.fullName.replace(' ', ' Ariel '),
  });
  await updateOwnAccount(impersonateUser(context, misdatedMember), {
    gradYear: Number(misdatedMember.gradYear) + 1,
  });

  // Seeding calls services, not routes, so nothing has been logged.
  const actions = [
    { action: 'importStudentRecords', hasTargetUser: false, targetTitle: FILE_NAME },
    ...members
      .slice(-8)
      .map(({ id }) => ({ action: 'approveUser', hasTargetUser: true, targetUserId: id })),
  ];
  const entries = actions.map((action, index) => ({
    ...action,
    method: 'POST',
    actorId: admin.id,
    createdAt: subHours(context.clock.now(), 30 - 3 * index),
  }));
  await database.insertInto('auditEntries').values(entries).execute();
}
