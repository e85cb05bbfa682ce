import { expect, test } from 'vitest';
import { parsePublicPath, parseScannedLink } from '../../../src/domain/classroom/links';

test.each([
  ['/join', { page: 'join' }],
  ['/JOIN/', { page: 'join' }],
  ['/show/k7m4qx', { page: 'show', code: 'k7m4qx' }],
  ['/joined', null],
  ['/courses/join', null],
])('the path %s is parsed as %j', (path, expected) => {
  expect(parsePublicPath(path)).toEqual(expected);
});

test.each([
  ['https://exams.example.edu/join/K7M4QX~a-b_C?from=camera', 'K7M4QX~a-b_C'],
  ['https://exams.example.edu/show/K7M4QX', null],
  ['https://exams.example.edu/join', null],
  ['WIFI:S:campus;;', null],
])('the scanned text %s gives the token %s', (text, expected) => {
  expect(parseScannedLink(text)).toBe(expected);
});
