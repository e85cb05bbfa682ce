export const MAX_TITLE_LENGTH = 80;
export const MAX_ITEM_COUNT = 50;
/** For a poll or a ranking. A quiz question has the bank's limit. */
export const MAX_CHOICE_COUNT = 8;
export const MAX_SHORT_ANSWER_LENGTH = 200;
export const MAX_WORD_LENGTH = 30;
export const MAX_WORDS_PER_ANSWER = 3;
