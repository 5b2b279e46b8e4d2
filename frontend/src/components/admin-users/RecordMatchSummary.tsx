import type { ManagedUser } from '@reencuentro/contracts/admin-users';
import type { MatchReason, RecordMatch } from '@reencuentro/contracts/student-records';

import { RecordSummary } from '@/components/student-records/RecordSummary';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Stack';
import { createStyles } from '@/contexts/theme';
import { joinDetails } from '@/utils/text';

import { StatusLine } from './StatusLine';

const reasonLabels: Record<MatchReason, string> = {
  fullName: 'nombre completo',
  partialName: 'parte del nombre',
  gradYear: 'promoción',
  studentId: 'n.º de alumno',
  email: 'correo confirmado',
};

const strengthChips = {
  strong: { tone: 'positive', icon: 'check', label: 'Coincide con el padrón' },
  possible: { tone: 'warning', icon: 'question', label: 'Coincidencia dudosa' },
  none: { label: 'Sin coincidencia en el padrón' },
} as const;

const useStyles = createStyles((colors) => ({
  record: { padding: 12, borderRadius: 14, backgroundColor: colors.inputBackground },
}));

function listWarnings({ studentId }: ManagedUser, match: RecordMatch): string[] {
  const { reasons, record, claimedBy } = match;
  return [
    claimedBy &&
      `Ya hay una cuenta con este registro: ${joinDetails(claimedBy.fullName, claimedBy.memberNumber)}`,
    match.isContested && 'Otra solicitud coincide con el mismo registro',
    match.isAmbiguous && 'Hay más de un registro igual de parecido',
    !reasons.includes('fullName') && !reasons.includes('partialName') && 'El nombre es distinto',
    !reasons.includes('gradYear') && 'La promoción es distinta',
    studentId &&
      record.studentId &&
      !reasons.includes('studentId') &&
      'El n.º de alumno es distinto',
  ].flatMap((warning) => warning || []);
}

/** The best student record for an account, what agrees with it and what does not. */
export function RecordMatchSummary({ user }: { user: ManagedUser }) {
  const styles = useStyles();
  const match = user.recordMatch;
  const reasons = match?.reasons
    .map((reason) => reasonLabels[reason])
    .join(', ')
    .replace(/, ([^,]*)$/, ' y $1');
  return (
    <>
      <Row>
        <Chip {...strengthChips[match?.strength ?? 'none']} />
      </Row>
      {match && (
        <Column gap={6} style={styles.record}>
          <RecordSummary record={match.record} />
          <StatusLine tone="positive" text={`Coincide en ${reasons}`} />
          {listWarnings(user, match).map((warning) => (
            <StatusLine key={warning} tone="warning" text={warning} />
          ))}
        </Column>
      )}
    </>
  );
}
