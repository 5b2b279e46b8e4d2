export const albumErrorMessages = {
  album_empty: 'Agrega al menos una foto antes de publicar el álbum.',
};
