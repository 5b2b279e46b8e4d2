import type { ServerModule } from '#http/routes';

export const publicPagesModule: ServerModule = { routes: [] };
