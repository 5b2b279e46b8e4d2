import type { ServerModule } from '#http/routes';

export const auditLogModule: ServerModule = { routes: [] };
