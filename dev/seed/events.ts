import { TZDate } from '@date-fns/tz';
import { fakerES as faker } from '@faker-js/faker';
import { checkInMember } from '@reencuentro/backend/modules/events/check-ins';
import { saveRsvp } from '@reencuentro/backend/modules/events/rsvps';
import { cancelEvent, createEvent } from '@reencuentro/backend/modules/events/service';
import type { NewEvent, RsvpAnswer } from '@reencuentro/contracts/events';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { impersonateUser, type SeedContext } from './context';
import type { SceneName } from './illustrations/scenes';
import { seedIllustration } from './media';

interface EventSeed {
  fields: Omit<NewEvent, 'startsAt' | 'endsAt'>;
  dayOffset: number;
  /** In the school's time zone. */
  startHour: number;
  durationHours: number;
  sceneName?: SceneName;
  goingCount: number;
  testMemberAnswer?: RsvpAnswer;
  isCancelled?: boolean;
}

const MAYBE_COUNT = 4;

const EVENTS: EventSeed[] = [
  {
    fields: {
      title: 'Cena anual',
      place: 'Patio de los Álamos',
      description:
        'La noche en que todas las promociones volvemos al colegio. Habrá cóctel de bienvenida, cena y música en vivo con la banda de exalumnos.\n\nMuestra tu credencial en la entrada.',
      capacity: 300,
    },
    dayOffset: 9,
    startHour: 19,
    durationHours: 4,
    sceneName: 'dinner',
    goingCount: 64,
  },
  {
    fields: {
      title: 'Taller: cómo emprender sin morir en el intento',
      place: 'Biblioteca del colegio',
      description:
        'Tres exalumnas cuentan cómo fundaron sus empresas. Trae tu idea: la revisaremos en grupos pequeños.',
      capacity: 12,
    },
    dayOffset: 18,
    startHour: 18,
    durationHours: 2,
    sceneName: 'library',
    goingCount: 12,
    testMemberAnswer: 'maybe',
  },
  {
    fields: {
      title: 'Caminata familiar al cerro',
      place: 'Salida desde la portería principal',
      description:
        'Seis kilómetros de dificultad baja, para todas las edades. Lleva agua, sombrero y algo para compartir en la cumbre.',
    },
    dayOffset: 37,
    startHour: 8,
    durationHours: 5,
    sceneName: 'hike',
    goingCount: 17,
    testMemberAnswer: 'going',
  },
  {
    fields: {
      title: 'Bingo solidario',
      place: 'Gimnasio',
      description:
        'Lo suspendimos por los arreglos del techo. Pronto anunciaremos una nueva fecha.',
    },
    dayOffset: 45,
    startHour: 17,
    durationHours: 3,
    goingCount: 5,
    isCancelled: true,
  },
  {
    fields: {
      title: 'Día del Exalumno',
      place: 'Salón de actos',
      description:
        'Recorrido por las salas, foto de cada promoción y homenaje a los profesores jubilados.',
    },
    dayOffset: -55,
    startHour: 10,
    durationHours: 6,
    sceneName: 'reunion',
    goingCount: 24,
    testMemberAnswer: 'going',
  },
];

async function seedEvent(
  { context, admin, testMember, members, connections }: SeedContext,
  seed: EventSeed,
): Promise<void> {
  const now = context.clock.now();
  const eventDay = addDays(new TZDate(now, context.config.SCHOOL_TIME_ZONE), seed.dayOffset);
  const startsAt = new Date(eventDay.setHours(seed.startHour, 0, 0, 0));
  const hoursAgo = 24 * (6 + Math.max(0, -seed.dayOffset));
  const adminContext = impersonateUser(context, admin, hoursAgo);
  const { id } = await createEvent(adminContext, {
    ...seed.fields,
    startsAt: startsAt.toISOString(),
    endsAt: addHours(startsAt, seed.durationHours).toISOString(),
    coverKey: seed.sceneName && (await seedIllustration(adminContext, seed.sceneName)),
  });

  const goingConnections = faker.helpers.arrayElements(connections, 3);
  const otherMembers = members.filter((member) => !connections.includes(member));
  const respondents = [...goingConnections, ...faker.helpers.shuffle(otherMembers)].slice(
    0,
    seed.goingCount + MAYBE_COUNT,
  );
  for (const [index, member] of respondents.entries()) {
    await saveRsvp(
      impersonateUser(context, member, hoursAgo - index),
      id,
      index < seed.goingCount ? 'going' : 'maybe',
    );
    if (seed.dayOffset < 0 && faker.datatype.boolean(0.85)) {
      const arrivalHoursAgo = (differenceInMinutes(now, startsAt) - index) / 60;
      await checkInMember(impersonateUser(context, admin, arrivalHoursAgo), id, member.id);
    }
  }
  if (seed.testMemberAnswer)
    await saveRsvp(impersonateUser(context, testMember, hoursAgo), id, seed.testMemberAnswer);
  if (seed.isCancelled) await cancelEvent(impersonateUser(context, admin, 30), id);
}

export async function seedEvents(seedContext: SeedContext): Promise<void> {
  for (const seed of EVENTS) await seedEvent(seedContext, seed);
}
