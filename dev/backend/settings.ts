/** The fictional school of the development server and the tests. */
export const schoolSettings = {
  SCHOOL_NAME: 'Colegio Los Álamos',
  SCHOOL_TIME_ZONE: 'America/Santiago',
  MAIL_FROM: 'Exalumnos Los Álamos <exalumnos@losalamos.example>',
  SUPPORT_EMAIL: 'exalumnos@losalamos.example',
  // Unused while an InMemoryMailer is handed in.
  SMTP_URL: 'smtp://127.0.0.1:2525',
};
