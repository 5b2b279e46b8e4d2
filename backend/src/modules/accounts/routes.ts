import { accountEndpoints } from '@reencuentro/contracts/accounts';

import { implementEndpoints, type ServerModule } from '#http/routes';

import { confirmEmail, requestEmailChange, requestEmailConfirmation } from './email-address';
import { sendEmailCodeJob } from './email-codes';
import { deleteExpiredRowsJob } from './jobs';
import { changePassword, confirmPasswordReset, requestPasswordReset } from './passwords';
import { sendReviewNoticeJob } from './review-notice';
import {
  getOwnAccount,
  registerApplicant,
  resubmitApplication,
  signIn,
  updateOwnAccount,
} from './service';
import { deleteCurrentSession } from './sessions';

export const accountsModule: ServerModule = {
  routes: implementEndpoints(accountEndpoints, {
    register: (context, { body }) => registerApplicant(context, body),
    login: (context, { body }) => signIn(context, body),
    requestPasswordReset: (context, { body }) => requestPasswordReset(context, body.email),
    confirmPasswordReset: (context, { body }) => confirmPasswordReset(context, body),
    logout: deleteCurrentSession,
    getMe: getOwnAccount,
    updateMe: (context, { body }) => updateOwnAccount(context, body),
    resubmitApplication,
    changePassword: (context, { body }) => changePassword(context, body),
    requestEmailConfirmation,
    requestEmailChange: (context, { body }) => requestEmailChange(context, body),
    confirmEmail: (context, { body }) => confirmEmail(context, body.code),
  }),
  jobs: [sendEmailCodeJob, sendReviewNoticeJob, deleteExpiredRowsJob],
};
