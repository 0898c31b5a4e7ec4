const forbid = (name, from, to) => ({ name, severity: 'error', from: { path: from }, to });
const inApp = (...folders) => `^mobile/(${folders.join('|')})/`;

module.exports = {
  forbidden: [
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only', 'dynamic-import'] } },
    },
    forbid('everything-resolves', '', { couldNotResolve: true, path: '^(\\.|@/|@contract|@server)' }),
    forbid('contract-stands-alone', '^contract/', { path: '^(server|mobile)/' }),
    forbid('server-imports-no-app', '^server/', { path: '^mobile/' }),
    forbid('app-imports-no-server', '^mobile/', { path: '^server/' }),

    forbid('platform-is-lowest', '^server/platform/', { path: '^server/(?!platform/)' }),
    forbid('core-imports-no-module', '^(server/(core|platform)|contract/(core|kit|rules))/', {
      path: '^(server|contract)/modules/',
    }),
    forbid('no-module-imports-another', '^(?:server|contract)/modules/([^/]+)/', {
      path: '^(server|contract)/modules/',
      pathNot: '/modules/$1/',
    }),

    forbid('no-feature-imports-another', '^mobile/features/([^/]+)/', {
      path: '^(mobile/features|contract/modules)/',
      pathNot: '/(features|modules)/$1/',
    }),
    forbid('features-import-no-route', inApp('features'), { path: inApp('app') }),
    forbid('shared-code-imports-no-feature', inApp('components', 'lib', 'services', 'api', 'theme'), {
      path: `${inApp('features', 'app')}|^contract/modules/`,
    }),
    forbid('services-are-below-components', inApp('services', 'api'), { path: inApp('components', 'lib', 'theme') }),
    forbid('api-is-lowest', inApp('api'), { path: inApp('services') }),
    forbid('logic-has-no-react', '^mobile/(services|api|features/.+/logic)/', { path: 'node_modules/react/' }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$|^mobile/(test|stories|node_modules|\\.expo|ios|android)/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
  },
};
