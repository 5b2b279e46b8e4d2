import { MAX_OPPORTUNITIES_PER_DAY } from '@reencuentro/contracts/opportunities';

export const opportunityErrorMessages = {
  invalid_contact: 'Escribe un correo, un teléfono o un enlace que empiece con https://.',
  expiry_in_past: 'Elige la fecha de hoy o una posterior.',
  opportunity_limit_reached: `Puedes publicar hasta ${MAX_OPPORTUNITIES_PER_DAY} oportunidades al día. Inténtalo de nuevo mañana.`,
};
