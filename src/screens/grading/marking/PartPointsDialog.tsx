import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { TextField } from '../../../components/TextField';
import { parsePoints, type Points } from '../../../domain/common/points';
import { suggestPartPoints } from '../../../domain/grading/writtenAnswers';
import { useLocale } from '../../../hooks/useLocale';
import { formatPoints } from '../../../i18n/formatNumbers';

interface PartPointsDialogProps {
  maxPoints: Points;
  onSubmit(awardedPoints: Points): unknown;
  onClose(): void;
}

export function PartPointsDialog({ maxPoints, onSubmit, onClose }: PartPointsDialogProps) {
  const { t, language } = useLocale();
  const [text, setText] = useState('');
  const [hasError, setHasError] = useState(false);
  const max = formatPoints(maxPoints, language);

  function submitPoints(points: Points | null) {
    if (points === null || points > maxPoints) return setHasError(true);
    onClose();
    onSubmit(points);
  }
  const submitText = () => submitPoints(parsePoints(text));

  return (
    <Dialog
      title={t('grading.marking.partTitle')}
      onClose={onClose}
      hasUnsavedChanges={text !== ''}
      actions={<Button className="grow" label={t('common.save')} onPress={submitText} />}
    >
      <View className="flex-row flex-wrap gap-2">
        {suggestPartPoints(maxPoints).map(points => (
          <Button
            key={points}
            variant="outline"
            size="compact"
            className="min-w-11 grow"
            label={formatPoints(points, language)}
            onPress={() => submitPoints(points)}
          />
        ))}
      </View>
      <TextField
        label={t('grading.marking.partField', { max })}
        inputMode="decimal"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        error={hasError ? t('grading.marking.partError', { max }) : undefined}
      />
    </Dialog>
  );
}
