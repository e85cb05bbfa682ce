import type { DemoQuestion } from './demoQuestion';

export const DERIVATIVE_QUESTIONS: DemoQuestion[] = [
  {
    week: 4,
    difficulty: 'easy',
    stem: "If $f(x) = x^3 - 4x$, what is $f'(2)$?",
    options: ['$0$', '$4$', '$8$', '$12$'],
    key: 'C',
  },
  {
    week: 4,
    difficulty: 'medium',
    stem: 'What is the derivative of $x^2 \\sin x$?',
    options: [
      '$2x \\cos x$',
      '$2x \\sin x + x^2 \\cos x$',
      '$x^2 \\cos x$',
      '$2x \\sin x - x^2 \\cos x$',
    ],
    key: 'B',
  },
  {
    week: 4,
    difficulty: 'easy',
    stem: 'A function that is differentiable at a point is continuous there.',
    isTrue: true,
  },
  {
    week: 4,
    difficulty: 'medium',
    stem: 'Which line is tangent to $y = x^2$ at the point $(1, 1)$?',
    options: ['$y = 2x - 1$', '$y = 2x + 1$', '$y = x$', '$y = 3 - 2x$'],
    key: 'A',
  },
  {
    week: 5,
    difficulty: 'easy',
    stem: 'What is the derivative of $e^{3x}$?',
    options: ['$e^{3x}$', '$3x e^{3x - 1}$', '$\\frac{1}{3} e^{3x}$', '$3e^{3x}$'],
    key: 'D',
  },
  {
    week: 5,
    difficulty: 'medium',
    stem: 'Differentiate $\\ln(x^2 + 1)$.',
    options: [
      '$\\frac{1}{x^2 + 1}$',
      '$\\frac{2x}{x^2 + 1}$',
      '$\\frac{1}{2x}$',
      '$2x \\ln(x^2 + 1)$',
    ],
    key: 'B',
  },
  {
    week: 5,
    difficulty: 'medium',
    stem: 'What is the derivative of $\\frac{x}{x + 1}$?',
    options: [
      '$\\frac{1}{(x + 1)^2}$',
      '$-\\frac{1}{(x + 1)^2}$',
      '$\\frac{2x + 1}{(x + 1)^2}$',
      '$1$',
    ],
    key: 'A',
  },
  {
    week: 5,
    difficulty: 'easy',
    stem: 'Name the rule that gives the derivative of a composite function $f(g(x))$.',
    acceptedAnswers: ['chain rule', 'the chain rule', 'chain'],
  },
  {
    week: 6,
    difficulty: 'hard',
    stem: 'On the circle $x^2 + y^2 = 25$, what is $\\frac{dy}{dx}$ at $(3, 4)$?',
    options: ['$\\frac{3}{4}$', '$\\frac{4}{3}$', '$-\\frac{3}{4}$', '$-\\frac{4}{3}$'],
    key: 'C',
  },
  {
    week: 6,
    stem: 'What is the derivative of $\\arctan x$?',
    options: [
      '$\\sec^2 x$',
      '$\\frac{1}{\\sqrt{1 - x^2}}$',
      '$-\\frac{1}{1 + x^2}$',
      '$\\frac{1}{1 + x^2}$',
    ],
    key: 'D',
  },
  {
    week: 4,
    stem: 'Which statement about $f(x) = \\lvert x \\rvert$ at $x = 0$ is true?',
    options: [
      'It is continuous',
      'It has a minimum',
      'It is not differentiable',
      'All of the above',
    ],
    key: 'D',
  },
  {
    week: 6,
    difficulty: 'hard',
    stem: 'For $x > 0$, what is the derivative of $x^x$?',
    options: ['$x^x (1 + \\ln x)$', '$x^x$', '$x^x \\ln x$', '$x^{x - 1}$'],
    key: 'A',
  },
];
