import type { ServerModule } from '#http/routes';

export const membersModule: ServerModule = { routes: [] };
