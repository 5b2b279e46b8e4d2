import type { ImportReport, RowProblem } from '@reencuentro/contracts/student-records';
import { MIN_GRAD_YEAR } from '@reencuentro/contracts/users';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatNumber, joinDetails } from '@/utils/text';

const INITIAL_PROBLEM_COUNT = 5;
const PROBLEM_COUNT_STEP = 50;

const problemMessages: Record<RowProblem['code'], string> = {
  missing_name: 'Falta el nombre. Se omite.',
  invalid_name: 'No parece un nombre. Se omite.',
  missing_grad_year: 'Falta la promoción. Se omite.',
  invalid_grad_year: `La promoción debe ser un año de cuatro cifras, desde ${MIN_GRAD_YEAR} hasta el próximo. Se omite.`,
  invalid_email: 'El correo no es válido. Se importa sin correo.',
  invalid_student_id: 'El n.º de alumno está abreviado o es muy largo. Se importa sin él.',
  single_word_name: 'Falta el nombre o el apellido. Se importa, pero no coincidirá por nombre.',
  repeated_row: 'Repite a una persona de una fila anterior. Se omite.',
  unbalanced_quotes:
    'Tiene comillas sin cerrar. Se omite junto con las filas que quedan dentro de ellas.',
};

export function RowProblemsCard({ report: { problems, problemCount } }: { report: ImportReport }) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_PROBLEM_COUNT);
  if (problemCount === 0) return null;
  const hasMore = visibleCount < problems.length;
  return (
    <Card title={`Problemas (${formatNumber(problemCount)})`}>
      {problems.slice(0, visibleCount).map(({ sheetName, rowNumber, code, value }, index) => (
        <Column key={index}>
          <Text weight="medium">
            {joinDetails(sheetName, `Fila ${rowNumber}`, value && `«${value}»`)}
          </Text>
          <Text variant="caption" color="warning">
            {problemMessages[code]}
          </Text>
        </Column>
      ))}
      {hasMore && (
        <Button
          label="Ver más problemas"
          variant="link"
          onPress={() => setVisibleCount(visibleCount + PROBLEM_COUNT_STEP)}
        />
      )}
      {!hasMore && problemCount > problems.length && (
        <Text
          variant="caption"
          color="secondaryText"
        >{`Se muestran los primeros ${problems.length}.`}</Text>
      )}
    </Card>
  );
}
