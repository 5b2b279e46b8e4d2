import { Screen } from '@/components/layout/Screen';
import { CityFilter } from '@/components/opportunities/CityFilter';
import {
  listTypeOptions,
  opportunityTypes,
  parseOpportunityType,
} from '@/components/opportunities/opportunity-types';
import { OpportunityList } from '@/components/opportunities/OpportunityList';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Row } from '@/components/ui/Stack';
import type { ScreenProps } from '@/navigation/types';

const typeOptions = listTypeOptions('pluralLabel');

export function OpportunitiesScreen({ route, navigation }: ScreenProps<'Opportunities'>) {
  const type = parseOpportunityType(route.params?.type);
  const city = route.params?.city || undefined;
  const { icon, label, pluralLabel } = opportunityTypes[type];
  const openForm = () => navigation.navigate('OpportunityForm', { type });
  const selectCity = (newCity?: string) =>
    navigation.replaceParams({ type, ...(newCity && { city: newCity }) });

  const emptyState = city
    ? {
        icon,
        title: `No hay ${pluralLabel.toLowerCase()} en ${city}`,
        action: { label: 'Ver todas las ciudades', onPress: () => selectCity() },
      }
    : {
        icon,
        title: `No hay ${pluralLabel.toLowerCase()} vigentes`,
        message: '¿Sabes de alguno? Compártelo con la comunidad.',
        action: {
          label: `Publicar un ${label.toLowerCase()}`,
          onPress: openForm,
          requiresNetwork: true,
        },
      };

  return (
    <Screen title="Oportunidades">
      <OpportunityList
        filter={{ type, city, scope: 'current' }}
        emptyState={emptyState}
        header={
          <>
            <Row justify="space-between" canWrap>
              <SegmentedControl
                label="Tipo de oportunidad"
                options={typeOptions}
                value={type}
                onChange={(newType) => navigation.setParams({ type: newType })}
              />
              <Button
                label="Publicar"
                icon="plus"
                size="small"
                requiresNetwork
                onPress={openForm}
              />
            </Row>
            <Row canWrap>
              <CityFilter type={type} city={city} onChange={selectCity} />
              <Chip
                label="Mis publicaciones"
                tone="raised"
                icon="person"
                onPress={() => navigation.navigate('OwnOpportunities')}
              />
            </Row>
          </>
        }
      />
    </Screen>
  );
}
