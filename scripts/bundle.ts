import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const PLATFORMS = ['android', 'ios'] as const;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|simulation|bench|server)\/|^\/src\/.*__tests__/;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function readOutputFile<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(`dist/${fileName}`, 'utf8'));
}

// The Hermes compiler is not published for Linux on Arm.
const bytecodeOption =
  process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
execSync(`expo export --source-maps ${bytecodeOption}`, {
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1' },
});

const { fileMetadata } = readOutputFile<ExportMetadata>('metadata.json');
for (const platform of PLATFORMS) {
  const { sources } = readOutputFile<{ sources: string[] }>(`${fileMetadata[platform].bundle}.map`);
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`Expected the ${platform} source map to list "/src/App.tsx"`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle holds development code: ${developmentSources.join(', ')}`,
    );
  }
  console.log(`${platform}: ${sources.length} modules, no development code`);
}
