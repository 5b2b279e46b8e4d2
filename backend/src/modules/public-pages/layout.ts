import { serverPaths } from '@reencuentro/contracts/links';
import type { FastifyReply } from 'fastify';

import type { AppContext } from '#context';
import { type Html, html, sendHtmlPage } from '#http/html-page';

/** Sends `body`, which holds the `<h1>`, in one card above the links to the other public pages. */
export function sendPublicPage(
  { config }: AppContext,
  reply: FastifyReply,
  title: string,
  body: Html,
): FastifyReply {
  const content = html`
    <section class="card prose">${body}</section>
    <nav aria-label="Más información">
      <a href="${serverPaths.terms}">Términos</a>
      <a href="${serverPaths.privacy}">Privacidad</a>
      <a href="${serverPaths.support}">Ayuda</a>
      <a href="${serverPaths.deleteAccount}">Eliminar cuenta</a>
      <a href="/">Abrir Reencuentro</a>
    </nav>
  `;
  return sendHtmlPage(reply, { title, schoolName: config.SCHOOL_NAME, content });
}
