import type { SceneName } from './illustrations/scenes';

export interface SeedPost {
  /** `{mention}` stands for the test member, who is then mentioned by a connection. */
  text: string;
  scenes?: SceneName[];
  hasVideo?: boolean;
  pollOptions?: string[];
  comments?: string[];
  isOfficial?: boolean;
}

/** Newest first. */
export const WALL_POSTS: SeedPost[] = [
  {
    text: '¡Veinte años después, de vuelta en el patio! Gracias, {mention}, por las fotos.',
    scenes: ['reunion', 'school', 'library'],
    comments: [
      '¡Qué recuerdos! Los álamos están enormes.',
      'La próxima vez avisen y me sumo.',
      '¿La campana sigue sonando igual de fuerte? 🔔',
    ],
  },
  {
    text: '¿Cuándo hacemos el asado de la promoción?',
    pollOptions: ['Un sábado al mediodía', 'Un domingo por la tarde'],
    comments: ['Yo pongo la parrilla.'],
  },
  {
    text: 'Ya están abiertas las inscripciones para la cena anual. Confirmen su asistencia en Eventos: los lugares son limitados.',
    scenes: ['dinner'],
    isOfficial: true,
    comments: ['¿Se puede ir con acompañante?', '¡Ahí estaremos!'],
  },
  {
    text: '¿Alguien sabe de la profesora Inés, de Biología? Quiero contarle que por ella terminé estudiando Medicina.',
    comments: [
      'Vive en Valdivia y sigue igual de enérgica. Conectemos y te paso el contacto de su hija.',
      'Todavía me sé las fases de la mitosis gracias a su canción.',
    ],
  },
  {
    text: 'Repetimos la caminata de la gira de estudios. El cerro es el mismo; las rodillas, no.',
    scenes: ['hike', 'hike'],
    comments: ['¡Valientes!'],
  },
  {
    text: 'Me mudo a Madrid en marzo. Si hay exalumnos por allá, ¡armemos un café!',
    comments: ['Somos varios. Nos juntamos el primer jueves de cada mes.', '¡Te esperamos!'],
  },
  {
    text: 'Hoy dejé a mi hija en su primer día de clases, en la misma sala donde yo aprendí a leer.\n\nEl piso cruje en el mismo lugar, el mapa de la pared sigue mostrando países que ya no existen y don Ramiro, que ya era portero en mis tiempos, me saludó por el apellido sin dudar un segundo.\n\nNo sé quién de los dos entró más nervioso. Lo que sí sé es que ella salió con tres amigas nuevas, y que yo me quedé pensando que a los míos los conocí exactamente ahí.',
    comments: ['Me hiciste llorar en la oficina.', '¡Don Ramiro es eterno!'],
  },
  {
    text: 'La biblioteca renovada ya abrió sus puertas. Gracias a quienes donaron libros.',
    scenes: ['library', 'library', 'school', 'reunion'],
    isOfficial: true,
  },
  {
    text: 'Pregunta seria: ¿qué era lo mejor del quiosco?',
    pollOptions: ['Las empanadas', 'Los berlines', 'Que fiaban hasta el viernes'],
    comments: ['Creo que todavía debo dos berlines.'],
  },
  {
    text: 'Ordenando la casa de mis papás encontré el anuario completo. Prometo escanearlo, aunque varios peinados no lo merecen.',
    comments: ['Pago por que no publiques la página 34.'],
  },
  {
    text: 'Buscamos mentores para la feria vocacional de este año. Es una sola mañana y los estudiantes la agradecen muchísimo. Más información en https://losalamos.example/feria',
    isOfficial: true,
  },
];

export const TOURNAMENT_POSTS: SeedPost[] = [
  {
    text: '¡El gol del último minuto! No me canso de verlo.',
    hasVideo: true,
    comments: ['¡Golazo!', 'El arquero todavía la está buscando.'],
  },
  {
    text: 'Gran jornada. Gracias a las familias que vinieron a alentar.',
    scenes: ['match', 'trophy'],
    comments: ['El tercer tiempo también lo ganamos.'],
  },
];
