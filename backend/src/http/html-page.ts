// The layout of the public pages that the server renders itself. They load no script or font.
import escapeHtml from 'escape-html';
import type { FastifyReply } from 'fastify';

class Html {
  constructor(readonly markup: string) {}
}
export type { Html };

type HtmlValue = Html | string | number | false | null | undefined | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value instanceof Html) return value.markup;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return value === false ? '' : escapeHtml(String(value ?? ''));
}

/** Escapes every value except the result of another `html`. False, null and undefined render nothing. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(strings.map((text, index) => text + renderValue(values[index])).join(''));
}

/** For the output of a renderer that has escaped its own input. */
export function trustMarkup(markup: string): Html {
  return new Html(markup);
}

// The colours are those of the app's theme.
const STYLES = new Html(`
:root{color-scheme:light dark;--background:#f8f9f7;--surface:#fafafa;--input:#f2f2f2;--primary:#81ef90;
--primary-container:#e2f7e3;--primary-text:#176b48;--text:#232835;--secondary-text:#5b6470;--error:#b8232a;
--error-container:#fce8e8;--gradient:#b7f8d1}
@media(prefers-color-scheme:dark){:root{--background:#121217;--surface:#1e1e24;--input:#2f2f36;--primary:#00e594;
--primary-container:#00331c;--primary-text:#00c27a;--text:#e4e4e7;--secondary-text:#9ca3af;--error:#ff7b7d;
--error-container:#3d1618;--gradient:#07503f}}
*{box-sizing:border-box;margin:0}
html{min-height:100%;background:linear-gradient(var(--gradient),var(--background) 300px) var(--background)}
body{max-width:500px;margin:auto;padding:16px 15px 32px;color:var(--text);
font:1rem/1.45 Inter,system-ui,sans-serif;overflow-wrap:anywhere}
header{margin-bottom:20px}
header strong{display:block}
main,form,.card{display:flex;flex-direction:column;gap:12px}
main{gap:20px}
.card{padding:16px;border-radius:20px;background:var(--surface);box-shadow:0 3px 13px #00000014}
h1{font-size:1.5rem;line-height:1.25;letter-spacing:-.4px}
h2,header strong{font-size:1.25rem;letter-spacing:-.2px}
a{color:var(--primary-text)}
ul,ol{padding-left:22px}
dl{display:flex;flex-wrap:wrap;justify-content:space-evenly;gap:8px 16px}
dd{font-size:1.125rem;font-weight:600}
dt,.note{color:var(--secondary-text);font-size:.875rem}
input,button{width:100%;min-height:48px;padding:0 18px;border:0;border-radius:24px;font:inherit}
input{color:inherit;background:var(--input)}
::placeholder{color:var(--secondary-text)}
button{color:#000;background:var(--primary);font-weight:600;cursor:pointer}
button.failure{border-radius:24px}
button:active{opacity:.6}
:focus-visible{outline:2px solid var(--primary-text);outline-offset:1px}
.prose h2{margin-top:12px}
.prose li+li{margin-top:6px}
.checkbox,nav,nav a{display:flex;align-items:center;gap:0 12px;min-height:44px}
.checkbox input{flex:none;width:22px;min-height:22px;accent-color:var(--primary-text)}
nav{flex-wrap:wrap;justify-content:center;column-gap:20px}
.centered{text-align:center}
.success,.failure{padding:14px;border-radius:14px}
.success{color:var(--primary-text);background:var(--primary-container)}
.failure{color:var(--error);background:var(--error-container)}
.portrait{align-self:center;width:200px;height:200px;border:4px solid var(--primary);border-radius:50%;object-fit:cover}
`);

interface HtmlPage {
  title: string;
  schoolName: string;
  /** One or more `<section class="card">`, the first of which holds the page's `<h1>`. */
  content: Html;
}

export function sendHtmlPage(
  reply: FastifyReply,
  { title, schoolName, content }: HtmlPage,
): FastifyReply {
  const page = html`<!doctype html>
    <html lang="es">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · ${schoolName}</title>
        <style>
          ${STYLES}
        </style>
      </head>
      <body>
        <header><strong>Reencuentro</strong> Exalumnos · ${schoolName}</header>
        <main>${content}</main>
      </body>
    </html>`;
  return reply.type('text/html; charset=utf-8').send(page.markup);
}
