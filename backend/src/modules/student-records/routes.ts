import type { ServerModule } from '#http/routes';

export const studentRecordsModule: ServerModule = { routes: [] };
