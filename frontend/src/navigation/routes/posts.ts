import { linkPaths } from '@reencuentro/contracts/links';

import { createLazyScreen } from '@/navigation/lazy-screen';
import type { RouteTable, TabDefinition } from '@/navigation/types';
import { PostScreen } from '@/screens/posts/PostScreen';
import { WallScreen } from '@/screens/posts/WallScreen';

declare module '@/navigation/types' {
  interface RouteParams {
    Compose: { tournamentId: string } | undefined;
    Post: { id: string };
    PostPhotos: { id: string; photoKey: string };
  }
}

export const wallTab: TabDefinition = {
  name: 'Wall',
  path: linkPaths.wall,
  title: 'Muro',
  icon: 'home',
  component: WallScreen,
};

export const postRoutes: RouteTable = {
  Compose: {
    path: '/compose',
    title: 'Nueva publicación',
    component: createLazyScreen(
      async () => (await import('@/screens/posts/ComposeScreen')).ComposeScreen,
    ),
  },
  Post: { path: linkPaths.post, title: 'Publicación', component: PostScreen },
  PostPhotos: {
    path: `${linkPaths.post}/photos/:photoKey`,
    title: 'Fotos',
    hasHorizontalSwipe: true,
    component: createLazyScreen(
      async () => (await import('@/screens/posts/PostPhotosScreen')).PostPhotosScreen,
    ),
  },
};
