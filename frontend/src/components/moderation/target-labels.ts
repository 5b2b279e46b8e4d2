import type { TargetType } from '@reencuentro/contracts/moderation';

export const targetLabels: Record<TargetType, string> = {
  post: 'Publicación',
  comment: 'Comentario',
  photo: 'Foto',
  opportunity: 'Oportunidad',
  user: 'Perfil',
};
