const APP = '^apps/mobile/src';
const TEST_FILES = '\\.(test|spec|capture)\\.tsx?$';

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });
// Type-only imports leave no trace in the bundle.
const atRuntime = { dependencyTypesNot: ['type-only'] };

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true, viaOnly: atRuntime }),
    forbid('no-unresolved-imports', {}, { couldNotResolve: true, ...atRuntime }),
    forbid('routes-are-not-imported', { pathNot: `${APP}/app/` }, { path: `${APP}/app/` }),
    forbid(
      'only-routes-import-features',
      { path: `${APP}/(tools|components|hooks|services|state|locales)/`, pathNot: TEST_FILES },
      { path: `${APP}/features/` },
    ),
    forbid(
      'features-reach-tools-through-the-registry',
      { path: `${APP}/features/`, pathNot: TEST_FILES },
      { path: `${APP}/tools/[^/]+/`, pathNot: `${APP}/tools/shared/` },
    ),
    forbid(
      'a-tool-imports-no-other-tool',
      { path: `${APP}/tools/([^/]+)/`, pathNot: TEST_FILES },
      { path: `${APP}/tools/`, pathNot: `${APP}/tools/($1/|shared/|types\\.ts$)` },
    ),
    forbid(
      'shared-parts-import-no-tool',
      { path: `${APP}/(components|hooks|services|state|locales)/`, pathNot: TEST_FILES },
      { path: `${APP}/tools/` },
    ),
    forbid(
      'packages-import-no-app-code',
      { path: '^packages/' },
      { path: '^apps/|node_modules/(react|react-native|expo[^/]*)/' },
    ),
    forbid(
      'only-dev-and-tests-import-dev',
      { path: '^(apps|packages)/', pathNot: `/dev/|${TEST_FILES}` },
      { path: '^(apps|packages)/[^/]+/dev/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/mobile/(dev/)?(dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'types', 'default'],
      mainFields: ['main', 'types'],
    },
  },
};
