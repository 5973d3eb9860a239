// Usage: node scripts/checkBundles.js <outputDirectory>, after `expo export --source-maps`.
const { readFileSync } = require('node:fs');
const path = require('node:path');

const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test|server\/(?!domain\/))/;
const MAX_BYTECODE_MEGABYTES = 8;
const outputDirectory = process.argv[2];
const readOutputFile = (filePath) => readFileSync(path.join(outputDirectory, filePath));
const { fileMetadata } = JSON.parse(readOutputFile('metadata.json'));

for (const platform of ['ios', 'android']) {
  const bundlePath = fileMetadata[platform].bundle;
  const { sources } = JSON.parse(readOutputFile(`${bundlePath}.map`));
  if (!sources.includes('/src/App.jsx')) throw new Error(`The source map of ${bundlePath} does not list /src/App.jsx`);

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) throw new Error(`${bundlePath} contains ${forbiddenSources.join(', ')}`);

  const megabytes = readOutputFile(bundlePath).length / 1e6;
  if (bundlePath.endsWith('.hbc') && megabytes >= MAX_BYTECODE_MEGABYTES) {
    throw new Error(`${bundlePath} is ${megabytes} MB; expected less than ${MAX_BYTECODE_MEGABYTES} MB`);
  }
  console.log(`${platform}: ${megabytes.toFixed(2)} MB, no dev, test or server code`);
}
