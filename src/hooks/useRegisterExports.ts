import type { CourseAttendance } from '../services/attendance/loadAttendance';
import { buildRegisterReport } from '../services/documents/attendance/buildRegisterReport';
import { buildRegisterTable } from '../services/documents/attendance/buildRegisterTable';
import { buildReportPdf } from '../services/documents/report/buildReportPdf';
import { encodeReportCsv } from '../services/documents/report/encodeReportCsv';
import { useExportFile } from './useExportFile';
import { useLocale } from './useLocale';

export function useRegisterExports({ course, register }: CourseAttendance) {
  const { t } = useLocale();
  const exportFile = useExportFile();
  const title = `${course.code} ${t('attendance.register.title')}`;
  return {
    exportPdf: () =>
      exportFile({
        title,
        extension: 'pdf',
        buildBytes: context =>
          buildReportPdf(context, buildRegisterReport(course, register, context)),
      }),
    exportCsv: () =>
      exportFile({
        title,
        extension: 'csv',
        buildBytes: context =>
          encodeReportCsv(buildRegisterTable(register, context), context.language),
      }),
  };
}
