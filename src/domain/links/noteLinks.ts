import { tokenize } from 'linkifyjs';

interface NoteSegment {
  text: string;
  url: string | null;
}

const WEB_LINK_PREFIX_PATTERN = /^(https?:\/\/|www\.)/i;
const WEB_LINK_HINT_PATTERN = /https?:\/\/|www\./i;

/** Splits a note into plain text and web links. Other schemes stay plain text. */
export function splitNoteLinks(note: string): NoteSegment[] {
  // The first tokenize() call builds the library's state machine.
  if (!WEB_LINK_HINT_PATTERN.test(note)) return [{ text: note, url: null }];
  return tokenize(note).map((token) => {
    const text = token.toString();
    const isWebLink = token.t === 'url' && WEB_LINK_PREFIX_PATTERN.test(text);
    return { text, url: isWebLink ? token.toHref('https') : null };
  });
}
