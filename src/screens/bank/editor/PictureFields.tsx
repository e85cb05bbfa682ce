import Trash from 'lucide-react-native/icons/trash';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Stepper } from '../../../components/Stepper';
import { TextField } from '../../../components/TextField';
import { getPictureAlias } from '../../../domain/bank/pictureAliases';
import { getDisplaySize, MAX_DISPLAY_SIZE } from '../../../domain/bank/questionPictures';
import type { Picture } from '../../../domain/richText/richText';
import { useLocale } from '../../../hooks/useLocale';
import { useEditor } from './editorContext';

const UNITS_PER_CM = 96 / 2.54;
const MAX_DESCRIPTION_LENGTH = 200;

/** The size and description of each picture whose alias is in the stem or an option. */
export function PictureFields() {
  const { t } = useLocale();
  const { form } = useEditor();
  const [pictures, stem, options] = useWatch({
    control: form.control,
    name: ['pictures', 'stem', 'options'],
  });
  const textFields = [
    { name: 'stem' as const, text: stem },
    ...options.map(({ text }, index) => ({ name: `options.${index}.text` as const, text })),
  ];

  return pictures.map((picture, index) => {
    const alias = getPictureAlias(index);
    const usingFields = textFields.filter(({ text }) => text.includes(alias));
    if (usingFields.length === 0) return null;

    function updatePicture(changes: Partial<Picture>) {
      const updated = pictures.map(other =>
        other === picture ? { ...picture, ...changes } : other,
      );
      form.setValue('pictures', updated, { shouldDirty: true });
    }

    function removePicture() {
      for (const { name, text } of usingFields)
        form.setValue(name, text.replaceAll(alias, ''), { shouldDirty: true });
    }

    return (
      <Card
        key={alias}
        role="group"
        aria-label={t('bank.picture.title', { number: index + 1 })}
        className="gap-2"
      >
        <View className="-mr-2 -mt-2 flex-row items-center gap-2">
          <AppText variant="label">{t('questions.picture')}</AppText>
          <AppText variant="question" color="muted" className="flex-1">
            {alias}
          </AppText>
          <IconButton icon={Trash} label={t('common.remove')} onPress={removePicture} />
        </View>
        <View className="flex-row items-center gap-2">
          <AppText variant="smallStrong" className="flex-1">
            {t('bank.picture.width')}
          </AppText>
          <Stepper
            label={t('bank.picture.width')}
            min={1}
            max={Math.round(MAX_DISPLAY_SIZE / UNITS_PER_CM)}
            value={Math.round(picture.width / UNITS_PER_CM)}
            onChange={centimeters =>
              updatePicture(getDisplaySize(picture, { width: centimeters * UNITS_PER_CM }))
            }
          />
        </View>
        <TextField
          label={t('bank.picture.description')}
          maxLength={MAX_DESCRIPTION_LENGTH}
          value={picture.description}
          onChangeText={description => updatePicture({ description })}
        />
      </Card>
    );
  });
}
