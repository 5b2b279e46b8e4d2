import { accountDataEndpoints } from '@reencuentro/contracts/account-data';

import { implementEndpoints, type ServerModule } from '#http/routes';

import { deleteAccount, deleteUserDataJob } from './deletion';
import { registerDeletionPage } from './deletion-page';
import { exportOwnData } from './export';

export const accountDataModule: ServerModule = {
  routes: implementEndpoints(accountDataEndpoints, {
    exportOwnData,
    deleteAccount: (context, { body }) => deleteAccount(context, body),
  }),
  jobs: [deleteUserDataJob],
  registerPages: registerDeletionPage,
};
