const forbidImports = (name, from, to) => ({ name, severity: 'error', from, to });
const runtimeOnly = { dependencyTypesNot: ['type-only'] };

module.exports = {
  forbidden: [
    forbidImports('no-cycles', {}, { circular: true, viaOnly: runtimeOnly }),
    forbidImports(
      'shipped-code-has-no-stand-ins',
      { path: '^(src|server|web)/|^(App\\.tsx|index\\.js)$' },
      { path: '^(dev|test|bench)/' },
    ),
    forbidImports(
      'domain-is-pure',
      { path: '^src/domain/' },
      { path: '^src/(?!domain/)|^node_modules/(react|@react-native|axios|i18next|zustand)' },
    ),
    forbidImports(
      'contract-depends-on-domain-only',
      { path: '^src/contract/' },
      { path: '^src/(?!contract/|domain/)' },
    ),
    forbidImports(
      'services-are-below-the-ui',
      { path: '^src/(services|store)/' },
      { path: '^src/(hooks|components|screens|navigation)/' },
    ),
    forbidImports('hooks-are-below-screens', { path: '^src/hooks/' }, { path: '^src/screens/' }),
    forbidImports(
      'screens-reach-services-through-hooks',
      { path: '^src/screens/' },
      { path: '^src/services/', ...runtimeOnly },
    ),
    forbidImports(
      'components-fetch-nothing',
      { path: '^src/components/' },
      { path: '^src/(services|screens|hooks/queries)/', ...runtimeOnly },
    ),
    forbidImports(
      'server-shares-domain-and-contract-only',
      { path: '^server/' },
      { path: '^src/(?!contract/|domain/)|^web/' },
    ),
    forbidImports('app-has-no-server-code', { path: '^(src|web)/' }, { path: '^server/' }),
    forbidImports(
      'only-entry-points-import-adapters',
      { path: '^src/(?!platform/(native|web)/)|^App\\.tsx$' },
      { path: '^src/platform/(native|web)/' },
    ),
    forbidImports(
      'adapters-stay-on-their-platform',
      { path: '^src/platform/(native|web)/' },
      { path: '^src/platform/(native|web)/', pathNot: '^src/platform/$1/' },
    ),
    forbidImports(
      'student-pages-have-no-instructor-code',
      { path: '^src/screens/(student|projector)/' },
      { path: '^src/services/(workspace|documents)/|^src/domain/sheet/', reachable: true },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
