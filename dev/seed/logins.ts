export const TEST_PASSWORD = 'reencuentro-dev';

export const testLogins = {
  admin: 'oficina@losalamos.example',
  member: 'ana.perez@losalamos.example',
  applicant: 'jose.nunez@losalamos.example',
};
