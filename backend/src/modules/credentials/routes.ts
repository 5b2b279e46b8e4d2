import { credentialEndpoints } from '@reencuentro/contracts/credentials';

import { implementEndpoints, type ServerModule } from '#http/routes';

import { registerVerificationPages } from './pages';
import { deleteExpiredCodesJob, getCredential, getLiveCode } from './service';
import { sendHolderPhoto, verifyCode } from './verification';

export const credentialsModule: ServerModule = {
  routes: implementEndpoints(credentialEndpoints, {
    getCredential,
    getCredentialCode: getLiveCode,
    async verifyCredential(context, { body, ip }) {
      const holder = await verifyCode(context, body.code, ip);
      return { valid: holder !== undefined, ...holder };
    },
    getCredentialPhoto: (context, { params }, reply) =>
      sendHolderPhoto(context, reply, params.code),
  }),
  jobs: [deleteExpiredCodesJob],
  registerPages: registerVerificationPages,
};
