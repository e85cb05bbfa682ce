import type { ClassReport } from '../domain/analysis/classReport';
import { getStudentName } from '../i18n/describeStudentProgress';
import type { ExamReport } from '../services/analysis/examReport';
import { buildAnalysisPdf, buildRankingPdf } from '../services/documents/analysis/buildAnalysisPdf';
import { buildClassPdf } from '../services/documents/analysis/buildClassPdf';
import {
  buildStudentPdf,
  type StudentPdfOptions,
} from '../services/documents/analysis/buildStudentPdf';
import { buildClassTable, buildGradeTable } from '../services/documents/analysis/gradeTables';
import { encodeReportCsv } from '../services/documents/report/encodeReportCsv';
import { useExportFile } from './useExportFile';
import { useLocale } from './useLocale';

export function useExamReportExports(report: ExamReport) {
  const { t } = useLocale();
  const exportFile = useExportFile();
  const name = `${report.course.code} ${report.gradedExam.exam.name}`;
  return {
    exportAnalysisPdf: () =>
      exportFile({
        title: t('analysis.title', { name }),
        extension: 'pdf',
        buildBytes: context => buildAnalysisPdf(context, report),
      }),
    exportRankingPdf: () =>
      exportFile({
        title: t('analysis.ranking.title', { name }),
        extension: 'pdf',
        buildBytes: context => buildRankingPdf(context, report),
      }),
    exportGradesCsv: () =>
      exportFile({
        title: t('analysis.exports.gradesFile', { name }),
        extension: 'csv',
        buildBytes: context => encodeReportCsv(buildGradeTable(report, context), context.language),
      }),
  };
}

export function useClassReportExports(report: ClassReport) {
  const locale = useLocale();
  const { t } = locale;
  const exportFile = useExportFile();
  const title = t('analysis.class.courseTitle', { code: report.course.code });
  return {
    exportClassPdf: () =>
      exportFile({
        title,
        extension: 'pdf',
        buildBytes: context => buildClassPdf(context, report),
      }),
    exportClassCsv: () =>
      exportFile({
        title,
        extension: 'csv',
        buildBytes: context => encodeReportCsv(buildClassTable(report, context), context.language),
      }),
    exportStudentPdf(options: StudentPdfOptions) {
      const subject =
        options.students.length === 1
          ? getStudentName(options.students[0], locale)
          : t('analysis.exports.studentsFile');
      return exportFile({
        title: `${report.course.code} ${subject}`,
        extension: 'pdf',
        buildBytes: context => buildStudentPdf(context, report, options),
      });
    },
  };
}
