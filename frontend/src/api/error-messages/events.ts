export const eventErrorMessages = {
  event_ends_before_start: 'El evento debe terminar después de su inicio.',
  event_full: 'Ya no quedan lugares para este evento.',
  event_ended: 'Este evento ya terminó.',
  event_cancelled: 'Este evento fue cancelado.',
  check_in_code_invalid:
    'El código no es válido o ya venció. Pide que abran la credencial en la app.',
  check_in_member_suspended: 'Esta cuenta está suspendida y no puede ingresar.',
};
