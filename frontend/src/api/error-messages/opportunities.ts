export const opportunityErrorMessages = {
  invalid_contact: 'Escribe un correo, un teléfono o un enlace que empiece con https://.',
  expiry_in_past: 'Elige la fecha de hoy o una posterior.',
};
