// Separate from `npm test`: these tests take minutes and need kotlinc and ktlint on PATH.
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/scripts/phone-build'],
  testEnvironment: 'node',
  testTimeout: 900_000,
};
