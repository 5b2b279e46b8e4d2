import type { ReactNode } from 'react';

import { hasErrorCode } from '@/api/request-error';
import type { Query } from '@/hooks/useQuery';
import { useGoBack } from '@/navigation/useGoBack';

import { EmptyState, ErrorState } from './EmptyState';
import { SkeletonCards } from './Skeleton';

interface QueryViewProps<Data> {
  query: Query<Data>;
  notFoundTitle?: string;
  children?: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading, not-found, offline or error state. */
export function QueryView<Data>({
  query: { data, error, refetch },
  notFoundTitle = 'Este contenido ya no está disponible',
  children,
}: QueryViewProps<Data>) {
  const goBack = useGoBack();
  if (data !== undefined) return children?.(data);
  if (!error) return <SkeletonCards count={2} />;
  if (!hasErrorCode(error, 'not_found')) return <ErrorState error={error} onRetry={refetch} />;
  return (
    <EmptyState
      icon="circle-slash"
      title={notFoundTitle}
      action={{ label: 'Regresar', variant: 'outline', onPress: goBack }}
    />
  );
}
