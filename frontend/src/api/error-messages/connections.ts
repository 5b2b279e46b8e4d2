export const connectionErrorMessages = {
  self_connection: 'No puedes enviarte una solicitud.',
};
