export const moderationErrorMessages = {
  admin_block: 'Las cuentas de la oficina de exalumnos no pueden bloquear ni ser bloqueadas.',
};
