import type { NotificationCategory } from '@reencuentro/contracts/notifications';

import type { IconName } from '@/components/ui/Icon';

export const categoryDetails: Record<
  NotificationCategory,
  { icon: IconName; label: string; description: string }
> = {
  wall: { icon: 'mention', label: 'Muro', description: 'Menciones y comentarios' },
  connections: {
    icon: 'people',
    label: 'Conexiones',
    description: 'Solicitudes nuevas y aceptadas',
  },
  events: { icon: 'calendar', label: 'Eventos', description: 'Novedades, cambios y recordatorios' },
  cup: { icon: 'trophy', label: 'Copa', description: 'Torneos nuevos y resultados' },
  opportunities: {
    icon: 'briefcase',
    label: 'Oportunidades',
    description: 'Empleos y beneficios nuevos',
  },
  gallery: { icon: 'image', label: 'Galería', description: 'Álbumes y fotos nuevas' },
  account: { icon: 'shield-check', label: 'Cuenta', description: 'Avisos sobre tu cuenta' },
};
