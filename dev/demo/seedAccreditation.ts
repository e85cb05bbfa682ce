import { addEvidence } from '../../src/services/accreditation/evidence';
import { saveImprovementNote } from '../../src/services/accreditation/improvementNotes';
import type { DocumentContext } from '../../src/services/documents/documentContext';
import { buildReportPdf } from '../../src/services/documents/report/buildReportPdf';
import { loadPrintSettings } from '../../src/services/settings/printSettings';
import type { DemoContext, DemoStep } from './demoContext';

const TEACHING_WEEKS = ['1 to 3', '4 to 6', '7 to 9', '10 to 14'];
const OPTIMISATION_NOTE =
  'Many students struggle to turn a story into an equation. ' +
  'Add two tutorials on modelling before the final, and a short quiz on related rates.';

async function buildSyllabusPdf({ services, workspace, course, outcomes }: DemoContext) {
  const context: DocumentContext = {
    ...(await loadPrintSettings(workspace)),
    t: services.i18n.getFixedT('en'),
    language: 'en',
    now: course.createdAt,
    loadFont: services.platform.loadFont,
    reportProgress: async () => undefined,
    reportMissingCharacters: () => undefined,
  };
  return buildReportPdf(context, {
    title: 'Syllabus',
    subtitle: `${course.code} ${course.name} · ${course.term}`,
    blocks: [
      { kind: 'heading', text: 'Learning outcomes' },
      {
        kind: 'table',
        columns: [
          { header: 'Code' },
          { header: 'You will be able to', weight: 5 },
          { header: 'Weeks' },
        ],
        rows: outcomes.map(({ code, text }, index) => [code, text, TEACHING_WEEKS[index]]),
      },
      { kind: 'heading', text: 'Assessment' },
      { kind: 'paragraph', text: 'A quiz in week 4, a midterm in week 10 and a final exam.' },
    ],
  });
}

export const seedAccreditation: DemoStep = async context => {
  const { workspace, course, outcomes } = context;
  const courseId = course.id;
  await saveImprovementNote(workspace, { id: outcomes[2].id, courseId, text: OPTIMISATION_NOTE });
  const bytes = await buildSyllabusPdf(context);
  await addEvidence(
    { ...workspace, clock: { now: () => course.createdAt } },
    {
      courseId,
      title: 'Syllabus',
      outcomeIds: outcomes.map(({ id }) => id),
      file: { name: 'Syllabus.pdf', mimeType: 'application/pdf', bytes },
    },
  );
};
