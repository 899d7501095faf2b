const createJestProject = require('./test/createJestProject');

module.exports = {
  projects: [createJestProject('ios'), createJestProject('android')],
  // The first render in a file includes Babel's work on React Native's lazily loaded modules.
  testTimeout: 60_000,
};
