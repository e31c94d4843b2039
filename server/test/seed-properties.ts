import fc from 'fast-check';

fc.configureGlobal({ seed: 20270107, numRuns: 200 });
