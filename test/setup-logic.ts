import fc from 'fast-check';

// One seed, so that a failure here fails everywhere.
fc.configureGlobal({ seed: 20270106 });
