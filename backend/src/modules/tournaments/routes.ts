import type { ServerModule } from '#http/routes';

export const tournamentsModule: ServerModule = { routes: [] };
