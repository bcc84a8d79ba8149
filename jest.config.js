const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

module.exports = {
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      roots: ['<rootDir>/src', '<rootDir>/contract'],
      testMatch: ['**/__tests__/**/*.test.ts'],
      moduleNameMapper,
    },
  ],
};
