export const memberErrorMessages = {
  invalid_phone: 'Escribe el número con el código del país, como +56 9 1234 5678.',
};
