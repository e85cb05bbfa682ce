import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeading } from '../../../components/SectionHeading';
import { useLocale } from '../../../hooks/useLocale';
import { describeChange } from '../../../i18n/formatAnswers';
import { formatDayAndTime } from '../../../i18n/formatDates';
import { listSheetItems, type SheetProps } from '../sheet/editableSheet';

export function SheetHistory({ sheet }: SheetProps) {
  const locale = useLocale();
  const { t, language } = locale;
  const { history, pages, createdAt } = sheet.result;
  const items = listSheetItems(sheet);
  const events = [
    {
      text: t(pages.length > 0 ? 'grading.history.scanned' : 'grading.history.typed'),
      time: createdAt,
    },
    ...history.map(entry => ({
      text: describeChange(entry, items, locale),
      time: entry.changedAt,
    })),
  ].sort((first, second) => first.time - second.time);
  return (
    <>
      <SectionHeading title={t('grading.history.title')} />
      <RowGroup>
        {events.reverse().map(({ text, time }, index) => (
          <ListRow
            key={index}
            variant="flat"
            title={text}
            subtitle={formatDayAndTime(time, language)}
          />
        ))}
      </RowGroup>
    </>
  );
}
