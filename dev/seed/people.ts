import { fakerES as faker } from '@faker-js/faker';
import sharp from 'sharp';

import { drawPerson, pickColor } from './illustrations/shapes';

export const GIVEN_NAMES =
  `María,José,Camila,Juan,Valentina,Carlos,Sofía,Diego,Lucía,Andrés,Daniela,Felipe,Carolina,Javier,
Francisca,Sebastián,Isabel,Matías,Paula,Tomás,Elena,Nicolás,Marta,Rodrigo,Catalina,Gonzalo,Fernanda,Ignacio,
María José,Juan Pablo,Gabriela,Martín,Teresa,Álvaro,Constanza,Héctor,Ximena,Joaquín,Rocío,Raúl,Inés,Iñaki`.split(
    /,\s*/,
  );

export const SURNAMES =
  `González,Rodríguez,Muñoz,García,Pérez,López,Martínez,Díaz,Rojas,Soto,Fernández,Silva,Contreras,
Sepúlveda,Morales,Hernández,Torres,Fuentes,Araya,Flores,Espinoza,Valenzuela,Castillo,Ramírez,Reyes,Gutiérrez,Castro,
Vargas,Álvarez,Vásquez,Tapia,Sánchez,Carrasco,Gómez,Cortés,Herrera,Núñez,Jara,Vergara,Rivera,Ibáñez,Peña,Ríos,Lara,
Echeverría,Undurraga,O'Ryan,D'Alessandro,Quiroga,Zúñiga`.split(/,\s*/);

const LOCATIONS = [
  { weight: 40, value: { country: 'CL', city: 'Santiago' } },
  { weight: 8, value: { country: 'CL', city: 'Viña del Mar' } },
  { weight: 6, value: { country: 'CL', city: 'Concepción' } },
  { weight: 4, value: { country: 'CL', city: 'Valdivia' } },
  { weight: 7, value: { country: 'ES', city: 'Madrid' } },
  { weight: 3, value: { country: 'ES', city: 'Barcelona' } },
  { weight: 6, value: { country: 'PE', city: 'Lima' } },
  { weight: 6, value: { country: 'CO', city: 'Bogotá' } },
  { weight: 5, value: { country: 'AR', city: 'Córdoba' } },
  { weight: 5, value: { country: 'MX', city: 'Ciudad de México' } },
  { weight: 4, value: { country: 'US', city: 'Miami' } },
  { weight: 3, value: { country: 'EC', city: 'Quito' } },
  { weight: 2, value: { country: 'DE', city: 'Berlín' } },
  { weight: 1, value: { country: 'AU', city: 'Sídney' } },
];

const OCCUPATIONS = [
  { career: 'Arquitectura', jobTitle: 'Responsable de proyectos', company: 'Estudio Norte' },
  { career: 'Medicina', jobTitle: 'Pediatra', company: 'Clínica Central' },
  { career: 'Derecho', jobTitle: 'Especialista en derecho laboral', company: 'Gil y Asociados' },
  { career: 'Ingeniería', jobTitle: 'Gerente de operaciones', company: 'Andes Solar' },
  { career: 'Informática', jobTitle: 'Líder de desarrollo', company: 'Nube Austral' },
  { career: 'Periodismo', jobTitle: 'Periodista', company: 'Radio Cordillera' },
  { career: 'Pedagogía', jobTitle: 'Docente de Historia', company: 'Liceo del Valle' },
  { career: 'Economía', jobTitle: 'Analista de inversiones', company: 'Banco del Litoral' },
  { career: 'Agronomía', jobTitle: 'Responsable de viñedos', company: 'Viña Tres Esteros' },
  { career: 'Diseño', jobTitle: 'Responsable de marca', company: 'Taller Colibrí' },
  { career: 'Psicología', jobTitle: 'Terapeuta familiar', company: 'Centro Amanecer' },
  { career: 'Gastronomía', jobTitle: 'Chef', company: 'Fogón del Puerto' },
  { career: 'Odontología', jobTitle: 'Ortodoncista', company: 'Clínica Central' },
];

const NICKNAMES: Partial<Record<string, string>> = {
  José: 'Pepe',
  Ignacio: 'Nacho',
  Francisca: 'Pancha',
  Constanza: 'Coni',
  Gonzalo: 'Chalo',
  'María José': 'Coté',
};

const BIOS = [
  'Fui del centro de alumnos y todavía guardo el anuario. Escríbeme si pasas por mi ciudad.',
  'Defensa central en los recreos. Busco a los del viaje de estudios al sur.',
  'Del taller de teatro. Con gusto oriento a quienes empiezan en mi profesión.',
  'Mis dos hijas estudian hoy en el colegio. Nunca falto a la cena anual.',
];

const PORTRAIT_BACKGROUNDS = ['#cfe8f7', '#fde3c2', '#d9f2dc', '#ead9f7', '#fbd9de'];

export function renderPortrait(): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="480" viewBox="-70 -244 140 140">${drawPerson(0, 0, 1)}</svg>`;
  return sharp(Buffer.from(svg))
    .flatten({ background: pickColor(PORTRAIT_BACKGROUNDS) })
    .png()
    .toBuffer();
}

/** A fictional member's profile, drawn from faker's seeded generator. */
export function generatePerson(latestGradYear: number) {
  const { arrayElement, weightedArrayElement } = faker.helpers;
  const yearsSinceGraduation = Math.min(
    faker.number.int(65),
    faker.number.int({ min: 10, max: 65 }),
  );
  const givenName = arrayElement(GIVEN_NAMES);
  return {
    fullName: `${givenName} ${arrayElement(SURNAMES)} ${arrayElement(SURNAMES)}`,
    nickname: NICKNAMES[givenName],
    bio: faker.helpers.maybe(() => arrayElement(BIOS)),
    // The 555-01xx numbers are reserved for fiction.
    phone: `+1 305 555 01${faker.string.numeric(2)}`,
    sharesEmail: faker.datatype.boolean(0.8),
    sharesPhone: faker.datatype.boolean(0.7),
    gradYear: latestGradYear - yearsSinceGraduation,
    ...weightedArrayElement(LOCATIONS),
    ...arrayElement(OCCUPATIONS),
  };
}
