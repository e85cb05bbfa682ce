// Preloaded into Node, to leave only what Hermes and React Native provide.
const MISSING_PROPERTIES = [
  [
    globalThis,
    [
      'Buffer',
      'TextDecoder',
      'WebAssembly',
      'crypto',
      'structuredClone',
      'SharedArrayBuffer',
      'ReadableStream',
      'CompressionStream',
      'DecompressionStream',
      'Iterator',
    ],
  ],
  [
    Intl,
    ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'Locale', 'DisplayNames'],
  ],
  [Array.prototype, ['toSorted']],
  [Object.getPrototypeOf(Uint8Array.prototype), ['toSorted', 'toReversed', 'with']],
  [String.prototype, ['isWellFormed', 'toWellFormed']],
  [AbortSignal.prototype, ['throwIfAborted', 'reason']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
];

for (const [owner, propertyNames] of MISSING_PROPERTIES) {
  for (const propertyName of propertyNames) delete owner[propertyName];
}

// Libraries look for this to choose their Hermes code paths.
globalThis.HermesInternal = {};
