import { schoolEndpoints } from '@reencuentro/contracts/school';
import { sql } from 'kysely';

import { implementEndpoints, type ServerModule } from '#http/routes';

import { registerAppLinkFiles } from './app-links';

export const schoolModule: ServerModule = {
  routes: implementEndpoints(schoolEndpoints, {
    async getHealth({ database }) {
      await sql`select 1`.execute(database);
      return { status: 'ok' as const };
    },
    getSchool: ({ config }) => ({
      name: config.SCHOOL_NAME,
      timeZone: config.SCHOOL_TIME_ZONE,
      supportEmail: config.SUPPORT_EMAIL,
      publicUrl: config.PUBLIC_URL,
    }),
    getOpenApiDocument: (_context, request) => request.server.swagger(),
  }),
  registerPages: registerAppLinkFiles,
};
