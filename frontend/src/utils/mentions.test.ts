import { newPostSchema } from '@reencuentro/contracts/posts';
import fc from 'fast-check';

import { applyTextEdit, findMentionQuery, insertMention, trimMentionText } from './mentions';

const members = [
  { id: '00000000-0000-4000-8000-000000000001', fullName: 'María José Núñez' },
  { id: '00000000-0000-4000-8000-000000000002', fullName: 'Ana' },
];

function typeMention(value, offset, member) {
  const editedValue = applyTextEdit(
    value,
    `${value.text.slice(0, offset)} @x${value.text.slice(offset)}`,
  );
  const query = findMentionQuery(value.text, editedValue);
  return query ? insertMention(editedValue, query, member) : editedValue;
}

test('a mention after an emoji covers the whole name', () => {
  const { text, mentions } = typeMention({ text: '🎓', mentions: [] }, 2, members[0]);
  expect(mentions.map(({ start, end }) => text.slice(start, end))).toEqual(['@María José Núñez']);
});

test.each([
  ['Hola @marí', 'marí'],
  ['🎓@maría jo', 'maría jo'],
  ['@', ''],
  ['ana@correo', undefined],
])('typing %j gives the query %j', (text, expectedQuery) => {
  expect(findMentionQuery(text.slice(0, -1), { text, mentions: [] })?.query).toBe(expectedQuery);
});

test.each([
  ['@@Ana y', 1],
  ['@Ana, y', 0],
  ['Hola @Ana y', 5],
  ['@An y', undefined],
  ['@Anna y', undefined],
])('editing "@Ana y" into %j leaves the mention at %j', (newText, expectedStart) => {
  const value = { text: '@Ana y', mentions: [{ userId: members[1].id, start: 0, end: 4 }] };
  expect(applyTextEdit(value, newText).mentions[0]?.start).toBe(expectedStart);
});

test('after any edits, each mention covers exactly the name of its member', () => {
  const edits = fc.record({
    position: fc.nat(),
    deletedCount: fc.nat(4),
    insertion: fc.constantFrom('', ' ', '@', 'a', '@Ana', '\n', ...members),
  });
  fc.assert(
    fc.property(fc.array(edits, { maxLength: 30, size: 'max' }), (editList) => {
      let value = { text: '', mentions: [] };
      for (const { position, deletedCount, insertion } of editList) {
        const offset = position % (value.text.length + 1);
        value =
          typeof insertion === 'string'
            ? applyTextEdit(
                value,
                value.text.slice(0, offset) + insertion + value.text.slice(offset + deletedCount),
              )
            : typeMention(value, offset, insertion);
      }
      const { text, mentions } = trimMentionText(value);
      for (const { userId, start, end } of mentions) {
        expect(text.slice(start, end)).toBe(`@${members.find(({ id }) => id === userId).fullName}`);
      }
      expect(newPostSchema.safeParse({ text, mentions }).success).toBe(text !== '');
    }),
    { seed: 1950, numRuns: 500 },
  );
});
