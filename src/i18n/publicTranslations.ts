import enClassroom from '../locales/en/classroom.json';
import enCommon from '../locales/en/common.json';
import enQuestions from '../locales/en/questions.json';
import enResults from '../locales/en/results.json';
import enStudent from '../locales/en/student.json';
import trClassroom from '../locales/tr/classroom.json';
import trCommon from '../locales/tr/common.json';
import trQuestions from '../locales/tr/questions.json';
import trResults from '../locales/tr/results.json';
import trStudent from '../locales/tr/student.json';

/** The part of appTranslations that the student and projector pages use. */
export const publicTranslations = {
  en: {
    translation: {
      classroom: enClassroom,
      common: enCommon,
      questions: enQuestions,
      results: enResults,
      student: enStudent,
    },
  },
  tr: {
    translation: {
      classroom: trClassroom,
      common: trCommon,
      questions: trQuestions,
      results: trResults,
      student: trStudent,
    },
  },
};
