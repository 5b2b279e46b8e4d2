import { linkPaths } from '@reencuentro/contracts/links';

import { createLazyScreen } from '@/navigation/lazy-screen';
import type { RouteTable } from '@/navigation/types';

declare module '@/navigation/types' {
  interface RouteParams {
    Albums: undefined;
    Album: { id: string };
    AlbumPhoto: { id: string; photoId: string };
    AlbumForm: { id?: string } | undefined;
  }
}

export const albumRoutes: RouteTable = {
  Albums: {
    path: '/albums',
    title: 'Galería',
    tab: 'More',
    component: createLazyScreen(
      async () => (await import('@/screens/albums/AlbumsScreen')).AlbumsScreen,
    ),
  },
  Album: {
    path: linkPaths.album,
    title: 'Álbum',
    tab: 'More',
    component: createLazyScreen(
      async () => (await import('@/screens/albums/AlbumScreen')).AlbumScreen,
    ),
  },
  AlbumPhoto: {
    path: `${linkPaths.album}/photos/:photoId`,
    title: 'Foto',
    hasHorizontalSwipe: true,
    component: createLazyScreen(
      async () => (await import('@/screens/albums/AlbumPhotoScreen')).AlbumPhotoScreen,
    ),
  },
  AlbumForm: {
    path: '/admin/album-form',
    title: 'Datos del álbum',
    isAdminOnly: true,
    component: createLazyScreen(
      async () => (await import('@/screens/albums/AlbumFormScreen')).AlbumFormScreen,
    ),
  },
};
