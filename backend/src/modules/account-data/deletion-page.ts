// The page on which a person deletes their account without the app.
import formBody from '@fastify/formbody';
import { DELETION_CONSEQUENCES } from '@reencuentro/contracts/account-data';
import { loginSchema } from '@reencuentro/contracts/accounts';
import { type ErrorCode, errorStatuses } from '@reencuentro/contracts/errors';
import { serverPaths } from '@reencuentro/contracts/links';
import type { FastifyError, FastifyInstance, FastifyReply } from 'fastify';

import type { AppContext } from '#context';
import { ApiError } from '#http/api-error';
import { type Html, html } from '#http/html-page';
import type { RateLimit } from '#http/rate-limits';
import { sendPublicPage } from '#modules/public-pages/layout';

import { deleteAccount } from './deletion';

const SUBMISSION_LIMIT: RateLimit = {
  name: 'deletion_forms',
  maxCount: 100,
  windowSeconds: 15 * 60,
};

const errorMessages: Partial<Record<ErrorCode, string>> = {
  invalid_input: 'Escribe el correo y la contraseña de tu cuenta.',
  invalid_credentials: 'El correo o la contraseña no son correctos.',
  last_admin:
    'La tuya es la única cuenta de administración. Da ese rol a otra persona antes de eliminarla.',
  rate_limited: 'Demasiados intentos. Vuelve a intentarlo más tarde.',
};

function renderForm(email?: string, errorMessage?: string): Html {
  return html`
    ${errorMessage && html`<p class="failure" role="alert">${errorMessage}</p>`}
    <ul>
      ${DELETION_CONSEQUENCES.map((consequence) => html`<li>${consequence}</li>`)}
    </ul>
    <form method="post" action="${serverPaths.deleteAccount}">
      <label for="email">Correo electrónico</label>
      <input id="email" name="email" type="email" autocomplete="email" required value="${email}" />
      <label for="password">Contraseña</label>
      <input
        id="password"
        name="password"
        type="password"
        autocomplete="current-password"
        required
      />
      <label class="checkbox"><input type="checkbox" required /> Entiendo que es definitivo</label>
      <button class="failure">Eliminar mi cuenta</button>
    </form>
    <p class="note">¿No recuerdas tu contraseña? <a href="/forgot-password">Elige una nueva</a>.</p>
  `;
}

export async function registerDeletionPage(
  scope: FastifyInstance,
  context: AppContext,
): Promise<void> {
  function sendPage(reply: FastifyReply, body: Html, title = 'Eliminar tu cuenta') {
    reply.header('cache-control', 'no-store');
    return sendPublicPage(
      context,
      reply,
      title,
      html`<h1>${title}</h1>
        ${body}`,
    );
  }

  await scope.register(formBody);
  scope.setErrorHandler<FastifyError | ApiError>((error, request, reply) => {
    let code: ErrorCode = 'service_unavailable';
    if (error instanceof ApiError) code = error.code;
    else if (error.statusCode && error.statusCode < 500) code = 'invalid_input';
    const message = errorMessages[code];
    if (!message)
      request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
    const email = loginSchema.pick({ email: true }).safeParse(request.body).data?.email;
    return sendPage(
      reply.status(errorStatuses[code]),
      renderForm(email, message ?? 'No pudimos eliminar la cuenta. Inténtalo en unos minutos.'),
    );
  });
  scope.get(serverPaths.deleteAccount, (_request, reply) => sendPage(reply, renderForm()));
  scope.post(serverPaths.deleteAccount, async ({ body, ip }, reply) => {
    await context.rateLimiter.consume(SUBMISSION_LIMIT, ip);
    const login = loginSchema.safeParse(body).data;
    if (!login) throw new ApiError('invalid_input', 'email and password are required');
    await deleteAccount(context, login);
    const farewell = html`<p>Borramos tus datos. Gracias por haber sido parte de la comunidad.</p>`;
    return sendPage(reply, farewell, 'Tu cuenta fue eliminada');
  });
}
