import {
  MAX_PHOTO_MEGABYTES,
  MAX_PHOTO_MEGAPIXELS,
  MAX_VIDEO_MEGABYTES,
  MAX_VIDEO_SECONDS,
} from '@reencuentro/contracts/media';

export const mediaErrorMessages = {
  media_unavailable: 'El archivo ya no está disponible. Elígelo de nuevo.',
  video_too_long: `El video puede durar hasta ${MAX_VIDEO_SECONDS} segundos.`,
  photo_too_large: `La foto supera los ${MAX_PHOTO_MEGABYTES} MB o los ${MAX_PHOTO_MEGAPIXELS} megapíxeles.`,
  video_too_large: `El video puede pesar hasta ${MAX_VIDEO_MEGABYTES} MB.`,
  unreadable_media: 'No pudimos leer el archivo. Usa fotos JPEG, PNG o HEIC, o videos MP4 o MOV.',
};
