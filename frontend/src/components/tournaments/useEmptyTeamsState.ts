import { useNavigation } from '@react-navigation/native';

import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { useIsAdmin } from '@/store/session';

/** For a tournament without teams. An administrator's `action` opens the form for a new team. */
export function useEmptyTeamsState(tournamentId: string): EmptyStateProps {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  return {
    icon: 'people',
    title: 'Aún no hay equipos',
    message: isAdmin
      ? 'Inscribe al menos dos para sortear el calendario.'
      : 'Aparecerán aquí cuando la oficina de exalumnos los inscriba.',
    action: isAdmin && {
      label: 'Nuevo equipo',
      icon: 'plus',
      onPress: () => navigation.navigate('TeamForm', { tournamentId }),
    },
  };
}
