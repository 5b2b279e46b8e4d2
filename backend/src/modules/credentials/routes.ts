import type { ServerModule } from '#http/routes';

export const credentialsModule: ServerModule = { routes: [] };
