import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import escapeHtml from 'escape-html';

import type { Config } from '#config';
import { type Html, html, trustMarkup } from '#http/html-page';

function findSource({ PAGES_DIRECTORY }: Config, fileName: string): string | URL {
  const schoolPath = PAGES_DIRECTORY && join(PAGES_DIRECTORY, fileName);
  return schoolPath && existsSync(schoolPath)
    ? schoolPath
    : new URL(`content/${fileName}`, import.meta.url);
}

/** Renders the school's `<name>.md`, or the built-in one. HTML in the source stays text. */
export async function renderDocument(config: Config, name: string): Promise<Html> {
  // Loaded on first use, which keeps it out of start-up time and idle memory.
  const { default: MarkdownIt } = await import('markdown-it');
  // Unlike `readFile` with an encoding, the decoder drops a byte order mark.
  const source = new TextDecoder().decode(await readFile(findSource(config, `${name}.md`)));
  const email = config.SUPPORT_EMAIL;
  // Settings are inserted after rendering, so that they are never read as Markdown.
  const markup = new MarkdownIt({ html: false })
    .render(source)
    .replace(/\{\{(schoolName|supportEmail)\}\}/g, (_match, placeholder) =>
      placeholder === 'schoolName'
        ? escapeHtml(config.SCHOOL_NAME)
        : html`<a href="mailto:${email}">${email}</a>`.markup,
    );
  return trustMarkup(markup);
}
