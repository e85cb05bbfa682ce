/** The first letters of the first and last words of `name`, in the capitals of `locale`. */
export function getInitials(name: string, locale: string): string {
  const letters = name
    .normalize('NFC')
    .split(/\s+/)
    .flatMap(word => [...word.replace(/^[!-@[-`{-~]+/, '')].slice(0, 1));
  const initials = letters.length > 1 ? letters[0] + letters[letters.length - 1] : letters[0];
  return initials?.toLocaleUpperCase(locale) ?? '#';
}
