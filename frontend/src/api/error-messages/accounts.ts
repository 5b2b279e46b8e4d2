export const accountErrorMessages = {
  invalid_code: 'El código es incorrecto o ya venció. Revísalo o pide uno nuevo.',
  wrong_password: 'La contraseña no es correcta.',
  invalid_credentials: 'El correo o la contraseña no son correctos.',
  email_taken: 'Ya existe una cuenta con este correo.',
  invalid_status_transition: 'Esta cuenta ya cambió de estado.',
  last_admin: 'La comunidad necesita al menos una cuenta de administración.',
};
