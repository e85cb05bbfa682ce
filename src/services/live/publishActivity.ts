import type { TFunction } from 'i18next';
import type { PublishedActivity } from '../../contract/liveSchemas';
import { toAnswerRule } from '../../domain/live/answerRules';
import type { ActivityDefinition, ActivityItem } from '../../domain/live/records';
import { toPlainText } from '../../domain/richText/toPlainText';
import { listOptionMarkups } from '../../i18n/listOptionMarkups';
import type { FontLoader } from '../../platform/types/files';
import { typesetMarkup } from '../richText/typesetMarkup';

export interface Typesetting {
  t: TFunction;
  loadFont: FontLoader;
}

/** Typesets every item on this device, so that students' browsers need no TeX engine. */
export async function publishActivity(
  { kind, language, scoreVisibility, items }: ActivityDefinition,
  { t, loadFont }: Typesetting,
): Promise<PublishedActivity> {
  const typesetPart = async (markup: string) => ({
    text: await typesetMarkup(markup, loadFont),
    label: toPlainText(markup),
  });
  const publishItem = async (item: ActivityItem) => ({
    rule: toAnswerRule(item),
    prompt: {
      type: item.type,
      stem: await typesetPart(item.stem),
      options: await Promise.all(listOptionMarkups(item, t).map(typesetPart)),
    },
  });
  return { kind, language, scoreVisibility, items: await Promise.all(items.map(publishItem)) };
}
