import { Screen } from '@/components/layout/Screen';
import { OpportunityList } from '@/components/opportunities/OpportunityList';
import type { ScreenProps } from '@/navigation/types';

export function OwnOpportunitiesScreen({ navigation }: ScreenProps<'OwnOpportunities'>) {
  return (
    <Screen title="Mis publicaciones">
      <OpportunityList
        filter={{ scope: 'own' }}
        emptyState={{
          icon: 'briefcase',
          title: 'Aún no has publicado oportunidades',
          message: 'Aquí verás tus empleos y beneficios, también los vencidos.',
          action: {
            label: 'Publicar una oportunidad',
            requiresNetwork: true,
            onPress: () => navigation.navigate('OpportunityForm'),
          },
        }}
      />
    </Screen>
  );
}
