import accreditation from './accreditation.json';
import analysis from './analysis.json';
import attendance from './attendance.json';
import auth from './auth.json';
import bank from './bank.json';
import classroom from './classroom.json';
import common from './common.json';
import courses from './courses.json';
import exams from './exams.json';
import grading from './grading.json';
import imports from './imports.json';
import live from './live.json';
import outcomes from './outcomes.json';
import paper from './paper.json';
import plan from './plan.json';
import questions from './questions.json';
import results from './results.json';
import roster from './roster.json';
import scanning from './scanning.json';
import settings from './settings.json';
import sheet from './sheet.json';
import student from './student.json';
import sync from './sync.json';
import workspace from './workspace.json';

export const tr = {
  accreditation,
  analysis,
  attendance,
  auth,
  bank,
  classroom,
  common,
  courses,
  exams,
  grading,
  imports,
  live,
  outcomes,
  paper,
  plan,
  questions,
  results,
  roster,
  scanning,
  settings,
  sheet,
  student,
  sync,
  workspace,
};
