// The pages on which anyone, with no account or app, checks a credential's code.
import {
  CREDENTIAL_CODE_LIFETIME_MS,
  credentialCodeSchema,
  type CredentialHolder,
} from '@reencuentro/contracts/credentials';
import { serverPaths } from '@reencuentro/contracts/links';
import type { FastifyInstance, FastifyReply } from 'fastify';

import type { AppContext } from '#context';
import { createErrorHandler } from '#http/error-handler';
import { type Html, html, sendHtmlPage } from '#http/html-page';
import { formatSchoolTime } from '#modules/school/time';

import { verifyCode } from './verification';

const FORM_TITLE = 'Verificar una credencial';

const CODE_FORM = html`<form action="${serverPaths.verify}">
  <label for="code">Código de la credencial</label>
  <input
    id="code"
    name="code"
    required
    maxlength="40"
    autocomplete="off"
    autocapitalize="characters"
    autocorrect="off"
    spellcheck="false"
    placeholder="Está debajo del QR"
  />
  <button>Verificar</button>
</form>`;

function renderHolder(context: AppContext, holder: CredentialHolder): Html {
  const checkedAt = formatSchoolTime(context, context.clock.now(), 'PPP, HH:mm');
  return html`
    ${holder.photoUrl && html`<img class="portrait" src="${holder.photoUrl}" alt="Foto de ${holder.name}" />`}
    <h2>${holder.name}</h2>
    <dl>
      <div>
        <dt>Promoción</dt>
        <dd>${holder.gradYear}</dd>
      </div>
      <div>
        <dt>N.º de socio</dt>
        <dd>${holder.memberNumber}</dd>
      </div>
    </dl>
    ${!holder.photoUrl && html`<p>No tiene foto: puedes comparar el nombre con un documento de identidad.</p>`}
    <p class="note">Verificada el ${checkedAt}</p>
  `;
}

export function registerVerificationPages(scope: FastifyInstance, context: AppContext): void {
  const schoolName = context.config.SCHOOL_NAME;

  function sendResult(
    reply: FastifyReply,
    tone: 'success' | 'failure',
    title: string,
    details: Html,
  ) {
    const content = html`
      <section class="card centered">
        <h1 class="${tone}">${title}</h1>
        ${details}
      </section>
      <section class="card">
        <h2>Verificar otro código</h2>
        ${CODE_FORM}
      </section>
    `;
    return sendHtmlPage(reply, { title, schoolName, content });
  }

  async function sendVerification(reply: FastifyReply, input: unknown) {
    if (!input) {
      const content = html`<section class="card">
        <h1>${FORM_TITLE}</h1>
        <p>
          Pide a la persona que abra su credencial en la aplicación y escribe el código que muestra.
        </p>
        ${CODE_FORM}
      </section>`;
      return sendHtmlPage(reply, { title: FORM_TITLE, schoolName, content });
    }
    const code = credentialCodeSchema.safeParse(input).data;
    const holder = code && (await verifyCode(context, code, reply.request.ip));
    if (holder)
      return sendResult(reply, 'success', 'Credencial válida', renderHolder(context, holder));
    const advice = html`<p>
      El código cambia cada ${CREDENTIAL_CODE_LIFETIME_MS / 1000} segundos. Pide a la persona que
      muestre el actual y vuelve a intentarlo.
    </p>`;
    return sendResult(reply, 'failure', 'Credencial no válida', advice);
  }

  scope.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store').header('x-robots-tag', 'noindex');
  });
  scope.setErrorHandler(
    createErrorHandler(({ code }, reply) => {
      const title =
        code === 'rate_limited' ? 'Demasiados intentos' : 'No pudimos verificar el código';
      sendResult(reply, 'failure', title, html`<p>Vuelve a intentarlo en unos minutos.</p>`);
    }),
  );
  scope.get<{ Querystring: { code?: unknown } }>(serverPaths.verify, ({ query }, reply) =>
    sendVerification(reply, query.code),
  );
  scope.get<{ Params: { '*': string } }>(`${serverPaths.verify}/*`, ({ params }, reply) =>
    sendVerification(reply, params['*']),
  );
}
