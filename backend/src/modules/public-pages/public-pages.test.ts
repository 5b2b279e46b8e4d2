import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { test } from '@reencuentro/dev/testing/vitest';
import { expect, onTestFinished } from 'vitest';

const fetchPage = async (server, path) => (await fetch(server.url + path)).text();

test.for(['/terms', '/privacy', '/support'])(
  "%s has the school's name and contact",
  async (path, { server }) => {
    const [, content] = (await fetchPage(server, path)).split('<main>');

    expect(content).toContain('Colegio Los Álamos');
    expect(content).toContain('href="mailto:exalumnos@losalamos.example"');
    expect(content).not.toContain('{{');
  },
);

test('a file in PAGES_DIRECTORY replaces its page, and markup stays text', async ({
  startServer,
}) => {
  const pagesDirectory = await mkdtemp(join(tmpdir(), 'reencuentro-pages-'));
  onTestFinished(() => rm(pagesDirectory, { recursive: true }));
  await writeFile(
    join(pagesDirectory, 'terms.md'),
    '\ufeff# Reglas de {{schoolName}}\r\n\r\n<script>1</script>',
  );
  const server = await startServer({
    settings: { PAGES_DIRECTORY: pagesDirectory, SCHOOL_NAME: '<b>*Liceo*</b> $&' },
  });
  const terms = await fetchPage(server, '/terms');

  expect(terms).toContain('<h1>Reglas de &lt;b&gt;*Liceo*&lt;/b&gt; $&amp;</h1>');
  expect(terms).not.toMatch(/<(b|script)>/);
  expect(await fetchPage(server, '/privacy')).toContain('<h1>Política de privacidad</h1>');
});
