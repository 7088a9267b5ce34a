const ROMAN_UNITS = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];
const ROMAN_TENS = ['', 'x', 'xx', 'xxx', 'xl', 'l', 'lx', 'lxx', 'lxxx', 'xc'];
const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';

// After "z", Word continues with "aa" and "bb".
const formatLetters = count =>
  ALPHABET[(count - 1) % ALPHABET.length].repeat(Math.ceil(count / ALPHABET.length));

const formatRomanNumeral = count =>
  'c'.repeat(Math.floor(count / 100)) +
  ROMAN_TENS[Math.floor(count / 10) % 10] +
  ROMAN_UNITS[count % 10];

const LEVEL_FORMATTERS = [
  count => `${count}.`,
  count => `(${formatLetters(count)})`,
  count => `(${formatRomanNumeral(count)})`,
];

/** Return the printed number of each of `blocks`, or null. Numbers continue across headings. */
export function numberBlocks(blocks) {
  let counts = [];
  return blocks.map(({ type, level }) => {
    if (type !== 'numbered_paragraph') {
      return null;
    }
    // As in Word, a skipped outer level counts as having had its first item.
    const outerCounts = Array.from({ length: level }, (_, index) => counts[index] ?? 1);
    counts = [...outerCounts, (counts[level] ?? 0) + 1];
    return LEVEL_FORMATTERS[level](counts[level]);
  });
}
