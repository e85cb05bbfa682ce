/** A digit placeholder, a quoted or escaped literal, or a character that needs no escape. */
const FORMAT_TOKEN = /[0#]|"[^"]*"|\\.|[ ()/-]/g;
const MAX_FORMAT_LENGTH = 255;

/**
 * Shows an integer as a format of digits and literals does, such as 00000 or "S"00\-000.
 * Any other format (decimal, grouped, scientific, date) gives the plain digits.
 */
export function formatNumericCell(storedValue: string, formatCode = ''): string {
  const value = Number(storedValue);
  if (storedValue === '' || !Number.isSafeInteger(value) || value < 0) return storedValue;
  const [format] = formatCode.slice(0, MAX_FORMAT_LENGTH).split(';');
  const tokens: string[] = format.match(FORMAT_TOKEN) ?? [];
  const firstDigitIndex = tokens.findIndex(token => token === '0' || token === '#');
  if (firstDigitIndex < 0 || tokens.join('') !== format) return String(value);

  const digits = [...String(value)];
  return tokens.reduceRight((text, token, index) => {
    if (token !== '0' && token !== '#') return token.replace(/^\\|"/g, '') + text;
    const shownDigits = index === firstDigitIndex ? digits.join('') : digits.pop();
    return (shownDigits || (token === '0' ? '0' : '')) + text;
  }, '');
}
