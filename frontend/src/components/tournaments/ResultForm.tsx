import { type Match, matchFormSchema } from '@reencuentro/contracts/matches';

import { SubmitButton } from '@/components/form/SubmitButton';
import { useApiForm } from '@/hooks/useApiForm';
import { saveResult } from '@/store/tournaments';
import { showToast } from '@/utils/toast';

import { ResultFields } from './ResultFields';

export function ResultForm({ match, onSaved }: { match: Match; onSaved?: () => void }) {
  const form = useApiForm({
    schema: matchFormSchema,
    defaultValues: { ...match, status: 'played' },
    async onSubmit(fields) {
      await saveResult(match.id, fields);
      showToast('Resultado guardado');
      onSaved?.();
    },
  });
  return (
    <>
      <ResultFields form={form} homeName={match.homeTeamName} awayName={match.awayTeamName} />
      <SubmitButton form={form} label="Guardar resultado" />
    </>
  );
}
