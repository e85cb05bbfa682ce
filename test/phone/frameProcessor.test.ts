import { runInNewContext } from 'node:vm';
import { expect, test } from '@jest/globals';
import { photographSheet } from '../../dev/sheets/photographSheet';
import { convertToGrey, convertToRgba } from '../../src/domain/image/convertPixels';
import { findMarkers } from '../../src/domain/sheet/findMarkers';
import { page } from '../domain/sheet/sampleSheet';

/** Rebuilds `value` in another runtime from its code and closure, as worklets-core does. */
function copyToWorkletRuntime(value) {
  if (typeof value !== 'function') return value;
  if (!value.__closure) throw new Error(`Function ${value.name} is not a worklet`);
  const closure = Object.fromEntries(
    Object.entries(value.__closure).map(([name, member]) => [name, copyToWorkletRuntime(member)]),
  );
  return runInNewContext(`(${value.__initData.code})`).bind({ __closure: closure });
}

test('the marker search finds a sheet when it runs as worklets', () => {
  const size = { width: 480, height: 640 };
  const rgba = new Uint8Array(convertToRgba(photographSheet(page, size)));
  const image = copyToWorkletRuntime(convertToGrey)(rgba, size, 0);
  expect(copyToWorkletRuntime(findMarkers)(image)).toHaveLength(4);
});
