import type { Mention } from '@reencuentro/contracts/posts';
import type { MemberSummary } from '@reencuentro/contracts/users';

export interface MentionText {
  text: string;
  /** Ordered by `start`. */
  mentions: Mention[];
}

export interface MentionQuery {
  /** The offset of the `@`. */
  start: number;
  end: number;
  query: string;
}

function countCommonUnits(left: string, right: string, side: 'start' | 'end'): number {
  const getUnit = (text: string, count: number) =>
    text[side === 'start' ? count : text.length - 1 - count];
  let count = 0;
  while (
    count < Math.min(left.length, right.length) &&
    getUnit(left, count) === getUnit(right, count)
  )
    count += 1;
  return count;
}

function shiftMention({ userId, start, end }: Mention, shift: number): Mention {
  return { userId, start: start + shift, end: end + shift };
}

/** Moves the mentions around an edit. One that the edit touched becomes plain text. */
export function applyTextEdit({ text, mentions }: MentionText, newText: string): MentionText {
  const prefixLength = countCommonUnits(text, newText, 'start');
  const suffixStart = text.length - countCommonUnits(text, newText, 'end');
  const shift = newText.length - text.length;
  const leadingMentions = mentions.filter(({ end }) => end <= prefixLength);
  const trailingMentions = mentions
    .filter(({ start, end }) => end > prefixLength && start >= suffixStart)
    .map((mention) => shiftMention(mention, shift))
    .filter(({ start }) => start >= (leadingMentions.at(-1)?.end ?? 0));
  return { text: newText, mentions: [...leadingMentions, ...trailingMentions] };
}

// An @ that does not follow a letter or digit, as it would in an e-mail address, then up to three words.
const MENTION_QUERY_PATTERN = /(?:^|[^\p{L}\p{N}])@((?:[\p{L}\p{M}'’-]+ ){0,2}[\p{L}\p{M}'’-]*)$/u;
const MAX_QUERY_LENGTH = 60;

/** The `@name` that ends where the edit from `previousText` left the caret. */
export function findMentionQuery(
  previousText: string,
  { text, mentions }: MentionText,
): MentionQuery | undefined {
  const maxSuffixLength =
    Math.min(previousText.length, text.length) - countCommonUnits(previousText, text, 'start');
  const end = text.length - Math.min(countCommonUnits(previousText, text, 'end'), maxSuffixLength);
  const query = MENTION_QUERY_PATTERN.exec(text.slice(0, end))?.[1];
  if (query === undefined || query.length > MAX_QUERY_LENGTH) return undefined;
  const start = end - query.length - 1;
  return mentions.some((mention) => mention.start < end && start < mention.end)
    ? undefined
    : { start, end, query };
}

export function insertMention(
  { text, mentions }: MentionText,
  { start, end }: MentionQuery,
  member: Pick<MemberSummary, 'id' | 'fullName'>,
): MentionText {
  const label = `@${member.fullName}`;
  const newText = `${text.slice(0, start)}${label}${text[end] === ' ' ? '' : ' '}${text.slice(end)}`;
  const shift = newText.length - text.length;
  return {
    text: newText,
    mentions: [
      ...mentions.filter((mention) => mention.end <= start),
      { userId: member.id, start, end: start + label.length },
      ...mentions
        .filter((mention) => mention.start >= end)
        .map((mention) => shiftMention(mention, shift)),
    ],
  };
}

export function trimMentionText(value: MentionText): MentionText {
  return applyTextEdit(applyTextEdit(value, value.text.trimEnd()), value.text.trim());
}
