import { serverPaths } from '@reencuentro/contracts/links';

import type { ServerModule } from '#http/routes';

import { renderDocument } from './documents';
import { sendPublicPage } from './layout';

const DOCUMENTS = [
  { name: 'terms', title: 'Términos de uso' },
  { name: 'privacy', title: 'Política de privacidad' },
  { name: 'support', title: 'Ayuda y contacto' },
] as const;

export const publicPagesModule: ServerModule = {
  routes: [],
  registerPages(scope, context) {
    for (const { name, title } of DOCUMENTS) {
      scope.get(serverPaths[name], async (_request, reply) =>
        sendPublicPage(context, reply, title, await renderDocument(context.config, name)),
      );
    }
  },
};
