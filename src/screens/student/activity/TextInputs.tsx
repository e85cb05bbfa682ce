import { TextField } from '../../../components/TextField';
import { createRange } from '../../../domain/common/collections';
import { isWordList } from '../../../domain/live/answerRules';
import {
  MAX_SHORT_ANSWER_LENGTH,
  MAX_WORD_LENGTH,
  MAX_WORDS_PER_ANSWER,
} from '../../../domain/live/limits';
import { useLocale } from '../../../hooks/useLocale';
import type { AnswerInputProps } from './answerInputProps';

export function ShortAnswerInput({ answer, onChange }: AnswerInputProps) {
  const { t } = useLocale();
  return (
    <TextField
      label={t('student.answer.yourAnswer')}
      hint={t('student.answer.shortHint')}
      font="question"
      value={typeof answer === 'string' ? answer : ''}
      onChangeText={onChange}
      maxLength={MAX_SHORT_ANSWER_LENGTH}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
    />
  );
}

export function WordsInput({ answer, onChange }: AnswerInputProps) {
  const { t } = useLocale();
  const givenWords = isWordList(answer) ? answer : [];
  const words = createRange(MAX_WORDS_PER_ANSWER).map(index => givenWords[index] ?? '');
  return words.map((word, index) => (
    <TextField
      key={index}
      label={t(index === 0 ? 'student.answer.firstWord' : 'student.answer.otherWord', {
        number: index + 1,
      })}
      hint={index === 0 ? t('student.answer.wordHint', { limit: MAX_WORD_LENGTH }) : undefined}
      value={word}
      onChangeText={text => onChange(words.map((other, at) => (at === index ? text : other)))}
      maxLength={MAX_WORD_LENGTH}
      autoCapitalize="none"
      autoComplete="off"
    />
  ));
}
