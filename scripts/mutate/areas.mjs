/** What is mutated, and the logic tests that should catch it. Both are patterns for paths. */
export const AREAS = {
  scoring: {
    sources: /^src\/rules\/shots\//,
    tests: /^src\/(rules\/(shots|sync)|services\/(logbook|keypad))\/|^backend\/sessions\//,
  },
  session: {
    sources: /^src\/(rules\/session|services\/logbook)\//,
    tests: /^src\/services\/(logbook|keypad|store\/format)/,
  },
  merging: {
    sources: /^src\/rules\/sync\//,
    tests: /^src\/(rules|services)\/sync\/|^backend\/sessions\//,
  },
  guards: {
    sources: /^backend\/(?!commands|db|demo|mail)\w+\//,
    tests: /^backend\/(?!commands|db|demo|http\/fuzz)|^src\/services\/sync\//,
    guardsOnly: true,
  },
  store: {
    sources: /^src\/services\/store\//,
    tests: /^src\/services\/(store|logbook|sync\/sync|bringing|import)/,
  },
  sync: {
    sources: /^(src\/services|backend)\/sync\//,
    tests: /^src\/services\/(sync|bringing)\/|^backend\/(sessions|commands)\//,
  },
  rules: {
    sources: /^src\/rules\/(?!shots|session|sync)/,
    tests:
      /^src\/(rules|components|services\/(voice|simulator|reminders))\/|^backend\/(bookings|billing|fees|coaching|competitions)\//,
  },
};
