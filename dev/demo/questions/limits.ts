import type { DemoQuestion } from './demoQuestion';

export const LIMIT_QUESTIONS: DemoQuestion[] = [
  {
    week: 1,
    difficulty: 'easy',
    stem: 'What is $\\lim_{x \\to 0} \\frac{\\sin x}{x}$?',
    options: ['$0$', '$1$', '$\\infty$', 'It does not exist'],
    key: 'B',
  },
  {
    week: 1,
    difficulty: 'easy',
    stem: 'Evaluate $\\lim_{x \\to 3} \\frac{x^2 - 9}{x - 3}$.',
    options: ['$0$', '$3$', '$6$', '$9$'],
    key: 'C',
  },
  {
    week: 2,
    difficulty: 'hard',
    stem: 'A function that has a limit at every point is continuous.',
    isTrue: false,
  },
  {
    week: 2,
    difficulty: 'medium',
    stem: 'Name the theorem that finds a limit by bounding a function between two others.',
    acceptedAnswers: ['squeeze theorem', 'sandwich theorem', 'squeeze', 'sandwich'],
  },
  {
    week: 2,
    difficulty: 'medium',
    stem: 'What is $\\lim_{x \\to \\infty} \\frac{3x^2 + x}{2x^2 - 5}$?',
    options: ['$\\frac{3}{2}$', '$0$', '$\\frac{2}{3}$', '$\\infty$'],
    key: 'A',
  },
  {
    week: 3,
    difficulty: 'medium',
    stem: 'For which $k$ is $f$ continuous at $x = 2$?\n$$f(x) = \\begin{cases} x^2 + 1, & x \\le 2 \\\\ kx - 1, & x > 2 \\end{cases}$$',
    options: ['$1$', '$2$', '$\\frac{5}{2}$', '$3$'],
    key: 'D',
  },
  {
    week: 3,
    stem: 'Which function has a **removable** discontinuity at $x = 2$?',
    options: [
      '$\\frac{1}{x - 2}$',
      '$\\frac{x^2 - 4}{x - 2}$',
      '$\\frac{\\lvert x - 2 \\rvert}{x - 2}$',
      '$\\frac{x + 2}{(x - 2)^2}$',
    ],
    key: 'B',
  },
  {
    week: 2,
    difficulty: 'hard',
    stem: 'Evaluate $\\lim_{x \\to 0} \\frac{\\sqrt{x + 4} - 2}{x}$.',
    options: ['$\\frac{1}{4}$', '$\\frac{1}{2}$', '$0$', '$2$'],
    key: 'A',
  },
  {
    week: 1,
    difficulty: 'easy',
    stem: 'What is $\\lim_{x \\to 0^-} \\frac{\\lvert x \\rvert}{x}$?',
    options: ['$1$', '$0$', '$-1$', 'It does not exist'],
    key: 'C',
  },
  {
    week: 3,
    difficulty: 'hard',
    stem: 'What is $\\lim_{n \\to \\infty} \\left(1 + \\frac{2}{n}\\right)^n$?',
    options: ['$1$', '$e$', '$2e$', '$e^2$'],
    key: 'D',
  },
  {
    week: 3,
    difficulty: 'medium',
    stem: 'The equation $x^3 + x - 1 = 0$ has a root in the interval $(0, 1)$.',
    isTrue: true,
  },
  {
    week: 2,
    stem: 'Evaluate $\\lim_{x \\to 0} \\frac{1 - \\cos x}{x^2}$.',
    options: ['$0$', '$\\frac{1}{2}$', '$1$', '$2$'],
    key: 'B',
  },
];
