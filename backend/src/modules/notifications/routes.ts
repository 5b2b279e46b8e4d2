import type { ServerModule } from '#http/routes';

import { sendMailJob } from './mail';

export const notificationsModule: ServerModule = { routes: [], jobs: [sendMailJob] };
