const FIRST_LETTER_CODE = 'A'.charCodeAt(0);

/** A poll can have more options than an answer sheet has letters. */
export function getChoiceLetter(optionIndex: number): string {
  return String.fromCharCode(FIRST_LETTER_CODE + optionIndex);
}
