import { requiresPenalties } from '@reencuentro/contracts/match-rules';
import type { MatchFields } from '@reencuentro/contracts/matches';
import { useWatch } from 'react-hook-form';

import type { FieldProps } from '@/components/form/Field';

import { ScoreField } from './ScoreField';

interface ResultFieldsProps extends Pick<FieldProps<MatchFields, MatchFields>, 'form'> {
  homeName: string;
  awayName: string;
}

/** Both scores, and the shoot-out when a knockout match is level. */
export function ResultFields({ form, homeName, awayName }: ResultFieldsProps) {
  const values = useWatch({ control: form.control });
  return (
    <>
      <ScoreField form={form} name="homeScore" label={homeName} />
      <ScoreField form={form} name="awayScore" label={awayName} />
      {requiresPenalties(values) && (
        <>
          <ScoreField form={form} name="homePenalties" label={`Penales de ${homeName}`} />
          <ScoreField form={form} name="awayPenalties" label={`Penales de ${awayName}`} />
        </>
      )}
    </>
  );
}
