import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { type DisplayedPicture, useReassignPage } from '../../../hooks/queries/grading';
import { useLocale } from '../../../hooks/useLocale';
import type { SheetProps } from '../sheet/editableSheet';
import { SheetCrop } from '../sheet/SheetCrop';
import { StudentDialog } from '../sheet/StudentDialog';

export function SheetPages({ sheet: { gradedExam, result, pictures } }: SheetProps) {
  const { t } = useLocale();
  const reassignPage = useReassignPage();
  const [movedPicture, setMovedPicture] = useState<DisplayedPicture | null>(null);
  return (
    <>
      {pictures.map(picture => (
        <Card key={picture.pageIndex} isPadded={false} className="gap-2 p-2">
          <SheetCrop
            picture={picture}
            label={t('grading.crops.page', { number: picture.pageIndex + 1 })}
          />
          {result.pages.length > 1 && (
            <Button
              variant="plain"
              size="compact"
              label={t('grading.result.reassignPage', { number: picture.pageIndex + 1 })}
              onPress={() => setMovedPicture(picture)}
            />
          )}
        </Card>
      ))}
      {movedPicture && (
        <StudentDialog
          gradedExam={gradedExam}
          picture={movedPicture}
          onSelect={studentNumber =>
            reassignPage.mutate({
              resultId: result.id,
              pageIndex: movedPicture.pageIndex,
              studentNumber,
            })
          }
          onClose={() => setMovedPicture(null)}
        />
      )}
    </>
  );
}
