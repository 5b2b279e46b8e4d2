import type { ServerModule } from '#http/routes';

export const eventsModule: ServerModule = { routes: [] };
