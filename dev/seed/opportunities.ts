import { fakerES as faker } from '@faker-js/faker';
import { createOpportunity } from '@reencuentro/backend/modules/opportunities/service';
import type { OpportunityFields } from '@reencuentro/contracts/opportunities';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';

import { impersonateUser, type SeedContext } from './context';

const DURATION_DAYS = { job: 30, benefit: 180 };

interface OpportunitySeed extends Omit<OpportunityFields, 'expiresAt'> {
  /** Defaults to a random member. */
  author?: 'admin' | 'testMember';
  daysAgo: number;
}

const OPPORTUNITIES: OpportunitySeed[] = [
  {
    type: 'job',
    title: 'Jefatura de proyectos solares',
    organization: 'Andes Solar',
    city: 'Santiago',
    description:
      'Buscamos a alguien que lidere la construcción de dos plantas en el norte, con un equipo de ocho personas.\n\nPedimos cinco años de experiencia en obras o energía. Ofrecemos contrato indefinido, dos días de trabajo remoto y seguro de salud.',
    contact: 'empleos@andessolar.example',
    daysAgo: 1,
  },
  {
    type: 'job',
    title: 'Docente de Matemática',
    organization: 'Colegio Los Álamos',
    city: 'Santiago',
    description:
      'Vuelve al colegio, esta vez al otro lado de la sala. Son 32 horas semanales en los últimos cuatro cursos. Envía tu currículum y cuéntanos de qué promoción eres.',
    contact: 'personas@losalamos.example',
    author: 'admin',
    daysAgo: 4,
  },
  {
    type: 'job',
    title: 'Desarrollo de aplicaciones móviles',
    organization: 'Nube Austral',
    city: 'Bogotá',
    description:
      'Abrimos oficina en Bogotá y necesitamos dos personas con experiencia en aplicaciones móviles. Ayudamos con la visa y la mudanza.',
    contact: 'https://nubeaustral.example/empleos',
    daysAgo: 9,
  },
  {
    type: 'job',
    title: 'Práctica en diseño de marca',
    organization: 'Taller Colibrí',
    city: 'Madrid',
    description:
      'Seis meses de práctica pagada para estudiantes de último año. Ten a mano tu portafolio cuando llames.',
    contact: '+34 555 010 101',
    daysAgo: 16,
  },
  {
    type: 'job',
    title: 'Dibujante de planos',
    organization: 'Estudio Norte',
    city: 'Santiago',
    description: 'Media jornada durante tres meses, para un proyecto de viviendas.',
    contact: 'hola@estudionorte.example',
    author: 'testMember',
    daysAgo: 45,
  },
  {
    type: 'benefit',
    title: '25 % de descuento en atención dental',
    organization: 'Clínica Central',
    city: 'Santiago',
    description:
      'Para ti y tu familia directa, en consultas, limpiezas y ortodoncia. Reserva por teléfono y muestra tu credencial en la recepción.',
    contact: '+56 2 5555 0101',
    author: 'admin',
    daysAgo: 6,
  },
  {
    type: 'benefit',
    title: 'Postre de regalo con tu almuerzo',
    organization: 'Fogón del Puerto',
    city: 'Viña del Mar',
    description:
      'De martes a viernes, el postre corre por la casa para quienes fueron al colegio. Si vienen seis o más de una misma promoción, también el café.',
    contact: 'reservas@fogondelpuerto.example',
    daysAgo: 12,
  },
  {
    type: 'benefit',
    title: 'Dos por uno en visitas a la viña',
    organization: 'Viña Tres Esteros',
    city: 'Casablanca',
    description:
      'Recorrido guiado con degustación, los sábados y domingos. Reserva en línea con tu número de socio.',
    contact: 'https://tresesteros.example/visitas',
    author: 'admin',
    daysAgo: 20,
  },
];

export async function seedOpportunities(seed: SeedContext): Promise<void> {
  for (const { author, daysAgo, ...fields } of OPPORTUNITIES) {
    const user = author ? seed[author] : faker.helpers.arrayElement(seed.members);
    const context = impersonateUser(seed.context, user, daysAgo * 24);
    const expiryDate = addDays(context.clock.now(), DURATION_DAYS[fields.type]);
    await createOpportunity(context, {
      ...fields,
      expiresAt: formatISO(expiryDate, { representation: 'date' }),
    });
  }
}
