import { execSync } from 'node:child_process';

import { hashFiles } from './hashFiles';

const GENERATORS = [
  { command: 'npm run generate:api', outputPaths: ['server/openapi.json', 'src/api/generated.ts'] },
  { command: 'npm run generate:migration', outputPaths: ['src/database/migrations'] },
  { command: 'npm run generate:migration --prefix server', outputPaths: ['server/drizzle'] },
];

for (const { command, outputPaths } of GENERATORS) {
  const previousHash = hashFiles(outputPaths);
  execSync(command, { encoding: 'utf8' });
  if (hashFiles(outputPaths) !== previousHash) {
    console.error(`\`${command}\` changed ${outputPaths.join(' or ')}. Commit the result.`);
    process.exitCode = 1;
  }
}
