import type { ServerModule } from '#http/routes';

export const albumsModule: ServerModule = { routes: [] };
