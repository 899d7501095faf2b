/** The code points of zero in the digit sets that the supported languages' keyboards type. */
const ZERO_CODE_POINTS = [0x30, 0x660, 0x6f0, 0x966, 0x9e6, 0xbe6, 0xc66, 0xe50, 0xff10];

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(start => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? '' : String(codePoint - zero);
}

/** Returns the digits of typed or pasted `text`, as ASCII. */
export function extractDigits(text: string): string {
  return Array.from(text, toAsciiDigit).join('');
}
