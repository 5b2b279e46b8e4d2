// The page on which a person deletes their account without the app.
import formBody from '@fastify/formbody';
import { DELETION_CONSEQUENCES } from '@reencuentro/contracts/account-data';
import { loginSchema } from '@reencuentro/contracts/accounts';
import type { ErrorCode } from '@reencuentro/contracts/errors';
import { serverPaths } from '@reencuentro/contracts/links';
import type { FastifyInstance, FastifyReply } from 'fastify';

import type { AppContext } from '#context';
import { ApiError } from '#http/api-error';
import { createErrorHandler } from '#http/error-handler';
import { type Html, html } from '#http/html-page';
import type { RateLimit } from '#http/rate-limits';
import { sendPublicPage } from '#modules/public-pages/layout';

import { deleteAccount } from './deletion';

const SUBMISSION_LIMIT: RateLimit = {
  name: 'deletion_forms',
  maxCount: 100,
  windowSeconds: 15 * 60,
};

const INVALID_FORM_MESSAGE = 'Escribe el correo y la contraseña de tu cuenta.';

const errorMessages: Partial<Record<ErrorCode, string>> = {
  invalid_input: INVALID_FORM_MESSAGE,
  payload_too_large: INVALID_FORM_MESSAGE,
  unsupported_media_type: INVALID_FORM_MESSAGE,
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
  scope.setErrorHandler(
    createErrorHandler(({ code }, reply) => {
      const email = loginSchema.pick({ email: true }).safeParse(reply.request.body).data?.email;
      const message =
        errorMessages[code] ?? 'No pudimos eliminar la cuenta. Inténtalo en unos minutos.';
      sendPage(reply, renderForm(email, message));
    }),
  );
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
