import { useState } from 'react';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';

/** A search box's props, the `q` to request, and the empty state of a search without results. */
export function useSearchText() {
  const [value, onChange] = useState('');
  const q = useDebouncedValue(value.trim()) || undefined;
  const emptyState = {
    icon: 'search',
    title: 'Sin resultados',
    message: 'Prueba con menos palabras.',
    action: { label: 'Ver todo', variant: 'outline', onPress: () => onChange('') },
  } as const;
  return { q, inputProps: { value, onChange }, emptyState: q ? emptyState : undefined };
}
