import type { DemoQuestion } from './demoQuestion';

export const INTEGRAL_QUESTIONS: DemoQuestion[] = [
  {
    week: 9,
    difficulty: 'easy',
    stem: 'Evaluate $\\int_0^2 3x^2\\,dx$.',
    options: ['$4$', '$6$', '$8$', '$12$'],
    key: 'C',
  },
  {
    week: 9,
    difficulty: 'easy',
    stem: 'What is $\\int \\cos 2x\\,dx$?',
    options: [
      '$\\frac{1}{2} \\sin 2x + C$',
      '$2 \\sin 2x + C$',
      '$-\\frac{1}{2} \\sin 2x + C$',
      '$\\sin 2x + C$',
    ],
    key: 'A',
  },
  {
    week: 9,
    difficulty: 'medium',
    stem: 'If $f$ is continuous and odd, then $\\int_{-a}^{a} f(x)\\,dx = 0$.',
    isTrue: true,
  },
  {
    week: 9,
    difficulty: 'medium',
    stem: 'Evaluate $\\int_1^e \\frac{1}{x}\\,dx$.',
    options: ['$0$', '$1$', '$e - 1$', '$\\frac{1}{e}$'],
    key: 'B',
  },
  {
    week: 10,
    difficulty: 'hard',
    stem: "Find $F'(x)$, where\n$$F(x) = \\int_0^{x^2} \\sqrt{1 + t^3}\\,dt$$",
    options: [
      '$\\sqrt{1 + x^3}$',
      '$\\sqrt{1 + x^6}$',
      '$2x \\sqrt{1 + x^3}$',
      '$2x \\sqrt{1 + x^6}$',
    ],
    key: 'D',
  },
  {
    week: 10,
    difficulty: 'medium',
    stem: 'What is the area between $y = x$ and $y = x^2$ for $0 \\le x \\le 1$?',
    options: ['$\\frac{1}{6}$', '$\\frac{1}{3}$', '$\\frac{1}{2}$', '$\\frac{5}{6}$'],
    key: 'A',
  },
  {
    week: 10,
    stem: 'What is $\\int 2x e^{x^2}\\,dx$?',
    options: ['$x^2 e^{x^2} + C$', '$2e^{x^2} + C$', '$e^{x^2} + C$', '$\\frac{1}{2} e^{x^2} + C$'],
    key: 'C',
  },
  {
    week: 10,
    difficulty: 'hard',
    stem: 'Use integration by parts to evaluate $\\int_0^1 x e^x\\,dx$.',
    options: ['$e - 1$', '$1$', '$e$', '$\\frac{e}{2}$'],
    key: 'B',
  },
  {
    week: 10,
    stem: 'What is the average value of $\\sin x$ on $[0, \\pi]$?',
    options: ['$0$', '$\\frac{1}{2}$', '$2$', '$\\frac{2}{\\pi}$'],
    key: 'D',
  },
  {
    week: 9,
    difficulty: 'medium',
    stem: 'The integral of a product is always the product of the integrals.',
    isTrue: false,
  },
];
