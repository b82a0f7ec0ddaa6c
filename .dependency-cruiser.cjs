const TESTS = '__tests__';

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'domain-is-independent',
      severity: 'error',
      from: { path: '^domain', pathNot: TESTS },
      to: { path: '^(backend|frontend|dev)' },
    },
    {
      name: 'domain-has-no-io',
      severity: 'error',
      from: { path: '^domain', pathNot: TESTS },
      to: { dependencyTypes: ['core'] },
    },
    {
      name: 'backend-imports-only-domain',
      severity: 'error',
      from: { path: '^backend', pathNot: TESTS },
      to: { path: '^(frontend|dev)' },
    },
    {
      name: 'frontend-imports-only-domain',
      severity: 'error',
      from: { path: '^frontend', pathNot: TESTS },
      to: { path: '^(backend|dev)' },
    },
    {
      name: 'features-meet-at-their-index',
      severity: 'error',
      from: { path: '^((?:backend|frontend)/src/features/[^/]+)/', pathNot: TESTS },
      to: {
        path: '^(backend|frontend)/src/features/',
        pathNot: ['^$1/', '/features/[^/]+/index\\.ts$'],
      },
    },
  ],
  options: {
    exclude: { path: 'node_modules|/dist/|/assets/|\\.expo/|\\.cache/' },
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
    skipAnalysisNotInRules: true,
  },
};
