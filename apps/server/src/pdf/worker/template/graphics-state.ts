interface UnmatchedOperators {
  /** `q` operators that are still open at the end. */
  saveCount: number;
  /** `Q` operators with no earlier `q`. */
  restoreCount: number;
}

/** Counts the unmatched `q` and `Q` of a content stream, outside strings, names and images. */
export function countUnmatchedOperators(content: string): UnmatchedOperators {
  // A comment, a name, the start of a string, or one of the operators q, Q and ID.
  const tokenPattern = /%[^\r\n]*|\/[^\s()<>[\]/%]*|\(|(?<![^\s\0)>\]])(?:q|Q|ID)(?![^\s\0(<[/%])/g;
  let saveCount = 0;
  let restoreCount = 0;
  for (let match = tokenPattern.exec(content); match; match = tokenPattern.exec(content)) {
    const [token] = match;
    if (token === '(') tokenPattern.lastIndex = findStringEnd(content, match.index);
    else if (token === 'ID') tokenPattern.lastIndex = findInlineImageEnd(content, match.index);
    else if (token === 'q') saveCount += 1;
    else if (token === 'Q' && saveCount > 0) saveCount -= 1;
    else if (token === 'Q') restoreCount += 1;
  }
  return { saveCount, restoreCount };
}

function findStringEnd(content: string, startIndex: number): number {
  let depth = 0;
  for (let index = startIndex; index < content.length; index++) {
    if (content[index] === '\\') index += 1;
    else if (content[index] === '(') depth += 1;
    else if (content[index] === ')') depth -= 1;
    if (depth === 0) return index + 1;
  }
  return content.length;
}

/** Inline image data has no length. It ends at the first `EI` that text follows. */
function findInlineImageEnd(content: string, startIndex: number): number {
  const endPattern = /EI(?=\s(?:[\t\r\n -~]{10}|[\t\r\n -~]*$))/g;
  endPattern.lastIndex = startIndex;
  return endPattern.test(content) ? endPattern.lastIndex : content.length;
}
