import type { TestServer } from '@reencuentro/dev/testing/test-server';

const LONG_NAME = 'María de los Ángeles Fernández-Valdivieso de Etxeberriagoikoetxea';
const LONG_TITLE = 'Gran encuentro intergeneracional del septuagésimo quinto aniversario';
const LONG_CITY = 'San Fernando del Valle de Catamarca';

/** Replaces the names and titles of the seed data with very long ones. */
export async function lengthenNames({ database }: TestServer): Promise<void> {
  const updates = [
    database.updateTable('users').set(({ eb, val, ref }) => ({
      fullName: LONG_NAME,
      email: eb(val('maria.de.los.angeles.fernandez.'), '||', ref('email')),
      company: LONG_TITLE,
      city: LONG_CITY,
    })),
    database.updateTable('events').set({ title: LONG_TITLE }),
    database.updateTable('albums').set({ title: LONG_TITLE }),
    database.updateTable('opportunities').set({ title: LONG_TITLE, city: LONG_CITY }),
    database.updateTable('tournaments').set({ name: LONG_TITLE }),
    database
      .updateTable('teams')
      .set((eb) => ({ name: eb('name', '||', ' Intergeneracional Unido') })),
  ];
  for (const update of updates) await update.execute();
}

/** Deletes the seed data's content and keeps its accounts. */
export async function deleteContent({ database }: TestServer): Promise<void> {
  const tables = [
    'posts',
    'events',
    'albums',
    'opportunities',
    'matches',
    'teams',
    'connections',
    'notifications',
    'blocks',
    'moderationCases',
    'studentRecords',
    'recordImports',
    'auditEntries',
  ] as const;
  for (const table of tables) await database.deleteFrom(table).execute();
}
