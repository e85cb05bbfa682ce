import type { DemoQuestion } from './demoQuestion';

export const OPTIMISATION_QUESTIONS: DemoQuestion[] = [
  {
    week: 7,
    difficulty: 'easy',
    stem: 'Where does $f(x) = x^2 - 6x + 5$ take its minimum?',
    options: ['$x = 1$', '$x = 3$', '$x = 5$', '$x = -3$'],
    key: 'B',
  },
  {
    week: 7,
    difficulty: 'medium',
    stem: 'What is the local maximum value of $f(x) = x^3 - 3x$?',
    options: ['$-2$', '$-1$', '$0$', '$2$'],
    key: 'D',
  },
  {
    week: 7,
    difficulty: 'medium',
    stem: "If $f'(c) = 0$, then $f$ has a local maximum or minimum at $c$.",
    isTrue: false,
  },
  {
    week: 7,
    stem: 'On which interval is $f(x) = x^3 - 6x^2$ concave up?',
    options: ['$(-\\infty, 0)$', '$(0, 4)$', '$(2, \\infty)$', '$(-\\infty, 2)$'],
    key: 'C',
  },
  {
    week: 8,
    difficulty: 'medium',
    stem: 'A farmer fences three sides of a rectangular field with 100 m of wire. What is the largest possible area?',
    options: [
      '625 m<sup>2</sup>',
      '1250 m<sup>2</sup>',
      '1111 m<sup>2</sup>',
      '2500 m<sup>2</sup>',
    ],
    key: 'B',
  },
  {
    week: 8,
    difficulty: 'hard',
    stem: 'The radius of a circle grows at 2 cm/s. How fast does its area grow, in cm<sup>2</sup>/s, when $r = 5$ cm?',
    options: ['$20\\pi$', '$10\\pi$', '$25\\pi$', '$4\\pi$'],
    key: 'A',
  },
  {
    week: 8,
    difficulty: 'easy',
    stem: 'Two positive numbers add up to 20. What is their largest possible product?',
    acceptedAnswers: ['100'],
  },
  {
    week: 8,
    stem: 'What is the minimum value of $x + \\frac{4}{x}$ for $x > 0$?',
    options: ['$2$', '$3$', '$4$', '$5$'],
    key: 'C',
  },
  {
    week: 7,
    difficulty: 'hard',
    stem: 'Which $c$ satisfies the mean value theorem for $f(x) = x^2$ on $[0, 4]$?',
    options: ['$1$', '$2$', '$\\sqrt{8}$', '$3$'],
    key: 'B',
  },
  {
    week: 8,
    difficulty: 'medium',
    stem: 'What is the maximum value of $x e^{-x}$?',
    options: ['$0$', '$1$', '$e$', '$\\frac{1}{e}$'],
    key: 'D',
  },
];
