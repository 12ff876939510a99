import { Parser } from 'htmlparser2';

// Requires a known tag, so that a plain note such as "<3" or "ask for <name>" is left unchanged.
const HTML_PATTERN = /<(br|hr|img|p|div)\b[^<>]*>|<\/(a|b|i|u|em|strong|span|font|li|td|h[1-6])>/i;
const BLOCK_TAG_PATTERN = /^(p|div|li|tr|hr|h[1-6])$/;
const HIDDEN_TAG_PATTERN = /^(script|style|title)$/;

/** Returns the text of `html` with its line breaks and link targets. */
function extractHtmlText(html: string): string {
  const lines: string[] = [];
  let line = '';
  let linkTarget = '';
  let isHidden = false;

  function endLine(): void {
    lines.push(line.replace(/[ \t\u00A0]+/g, ' ').trim());
    line = '';
  }

  new Parser({
    onopentag(tagName, attributes) {
      if (tagName === 'br' || (BLOCK_TAG_PATTERN.test(tagName) && line.trim())) endLine();
      if (tagName === 'a') linkTarget = attributes.href ?? '';
      isHidden = HIDDEN_TAG_PATTERN.test(tagName);
    },
    ontext(text) {
      if (!isHidden) line += text;
    },
    onclosetag(tagName) {
      const isWebLink = tagName === 'a' && /^https?:/i.test(linkTarget);
      if (isWebLink && !line.endsWith(linkTarget)) line += ` (${linkTarget})`;
      if (tagName === 'td' || tagName === 'th') line += ' ';
      if (BLOCK_TAG_PATTERN.test(tagName) && line.trim()) endLine();
      isHidden = false;
    },
  }).end(html);

  endLine();
  return lines.join('\n').replace(/\n{3,}/g, '\n\n');
}

/** KML and GPX descriptions can be either HTML or plain text. */
export function convertDescription(description: string): string {
  return HTML_PATTERN.test(description) ? extractHtmlText(description) : description;
}
