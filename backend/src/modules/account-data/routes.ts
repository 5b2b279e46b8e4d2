import type { ServerModule } from '#http/routes';

export const accountDataModule: ServerModule = { routes: [] };
