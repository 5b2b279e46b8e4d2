export const postErrorMessages = {
  empty_post: 'Escribe algo o agrega una foto.',
  mention_not_connected:
    'Quitamos la mención a alguien que ya no es tu conexión. Publica de nuevo.',
  duplicate_poll_option: 'Las opciones no pueden repetirse.',
  poll_closed: 'La encuesta ya cerró.',
};
