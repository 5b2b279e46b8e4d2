import type { ServerModule } from '#http/routes';

export const opportunitiesModule: ServerModule = { routes: [] };
