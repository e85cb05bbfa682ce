import clsx from 'clsx';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { TypesetView } from '../../../components/TypesetView';
import { getChoiceLetter } from '../../../domain/live/getChoiceLetter';
import { shadows } from '../../../theme';
import type { AnswerInputProps } from './answerInputProps';

export function ChoiceInput({ prompt, answer, pictureUris, onChange }: AnswerInputProps) {
  return (
    <View role="radiogroup" aria-label={prompt.stem.label} className="gap-3">
      {prompt.options.map(({ text, label }, index) => {
        const isChosen = answer === index;
        return (
          <Touchable
            key={index}
            role="radio"
            aria-checked={isChosen}
            aria-label={label}
            onPress={() => onChange(index)}
            style={shadows.card}
            className={clsx(
              'min-h-[68px] flex-row items-center gap-3 rounded-2xl border-2 px-3.5 py-2.5',
              isChosen ? 'border-action bg-highlight' : 'border-surface bg-surface',
            )}
          >
            <View
              className={clsx(
                'min-h-9 min-w-9 items-center justify-center rounded-full border',
                isChosen ? 'border-action bg-action' : 'border-outline bg-surface',
              )}
            >
              <AppText variant="smallStrong" color={isChosen ? 'on-action' : 'ink'}>
                {getChoiceLetter(index)}
              </AppText>
            </View>
            <TypesetView text={text} pictureUris={pictureUris} fontSize={17} className="flex-1" />
          </Touchable>
        );
      })}
    </View>
  );
}
