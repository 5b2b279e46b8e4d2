import type { ServerModule } from '#http/routes';

export const moderationModule: ServerModule = { routes: [] };
