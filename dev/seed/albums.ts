import { addPhoto } from '@reencuentro/backend/modules/albums/photos';
import { createAlbum, publishAlbum } from '@reencuentro/backend/modules/albums/service';

import { impersonateUser, type SeedContext } from './context';
import type { SceneName } from './illustrations/scenes';
import { seedIllustration } from './media';

interface AlbumSeed {
  title: string;
  /** Defaults to last year. */
  year?: number;
  photos: [sceneName: SceneName, caption?: string][];
  isDraft?: boolean;
}

const ALBUMS: AlbumSeed[] = [
  {
    title: 'Día del Exalumno',
    photos: [
      ['reunion', 'La foto oficial, frente al reloj'],
      ['school', 'El frontis, recién pintado'],
      ['library', 'Buscando nuestros nombres en los anuarios'],
      ['reunion'],
      ['match', 'El clásico entre profesores y exalumnos'],
      ['dinner', 'El brindis de cierre'],
      ['dinner'],
    ],
  },
  {
    title: 'Final de la Copa',
    photos: [['trophy', '¡Campeones!'], ['match', 'El gol del empate'], ['match']],
  },
  {
    title: 'Viaje de estudios al sur',
    year: 2005,
    photos: [['hike', 'Amanecer en la cumbre'], ['hike']],
  },
  {
    title: 'La nueva biblioteca',
    year: 1998,
    photos: [['library', 'El día de la inauguración'], ['school']],
  },
  { title: 'Cena de aniversario', year: 1987, photos: [['dinner']], isDraft: true },
];

export async function seedAlbums({ context, admin }: SeedContext): Promise<void> {
  const lastYear = context.clock.now().getFullYear() - 1;
  for (const [index, { title, year = lastYear, photos, isDraft }] of ALBUMS.entries()) {
    const adminContext = impersonateUser(context, admin, 24 * (12 + index * 9));
    const { id } = await createAlbum(adminContext, { title, year, isDraft: true });
    const newPhotos = await Promise.all(
      photos.map(async ([sceneName, caption]) => ({
        key: await seedIllustration(adminContext, sceneName),
        caption,
      })),
    );
    for (const photo of newPhotos) await addPhoto(adminContext, id, photo);
    if (!isDraft) await publishAlbum(adminContext, id);
  }
}
