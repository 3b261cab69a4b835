import { defineConfig } from 'vitest/config';

/** With TEST_S3_ENDPOINT set, the tests that store files run a second time against that store. */
const s3Endpoint = process.env.TEST_S3_ENDPOINT;
const s3Project = {
  name: 's3',
  include: s3Endpoint ? ['test/media.test.ts', 'test/operations/pruning.test.ts'] : [],
  env: { S3_ENDPOINT: s3Endpoint, S3_BUCKET: 'tareline-test' },
};

// The empty S3_BUCKET keeps the tests away from a store that server/.env names.
const mainProject = {
  name: 'server',
  include: ['{src,test}/**/*.test.ts'],
  env: { S3_BUCKET: '' },
};

const sharedOptions = {
  globalSetup: './test/support/globalSetup.ts',
  testTimeout: 60_000,
  hookTimeout: 60_000,
};

export default defineConfig({
  test: {
    projects: [mainProject, s3Project].map((project) => ({
      test: { ...sharedOptions, ...project },
    })),
  },
});
