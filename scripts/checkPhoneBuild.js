// Checks as much of the phone build as is possible without Xcode and the Android SDK.
const { execFileSync } = require('node:child_process');
const { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const { password, teams } = require('../dev/data/teams.json');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const PLATFORMS = ['ios', 'android'];
const PREBUILD_INPUTS = ['app.config.js', 'app.json', 'assets/icons', 'firebase.config.js', 'package.json'];
const TEST_LOGIN_VALUES = [password, ...teams.flatMap((team) => team.members.map((member) => member.email))];
// The Hermes compiler has no build for Linux on Arm.
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

const readJson = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'));

function runExpo(args, projectDirectory) {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
}

/** Prebuild rewrites package.json, so it runs on a copy. */
function generateNativeProjects(projectDirectory) {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(ROOT_DIRECTORY, input), path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(projectDirectory, 'node_modules'), 'junction');
  runExpo(['prebuild', '--no-install'], projectDirectory);
}

function exportBundles(outputDirectory) {
  const args = ['export', '--source-maps', '--dump-assetmap', '--output-dir', outputDirectory];
  args.push(...PLATFORMS.flatMap((platform) => ['--platform', platform]));
  if (!HAS_HERMES_COMPILER) args.push('--no-bytecode');
  runExpo(args, ROOT_DIRECTORY);
}

function checkBundle(outputDirectory, platform) {
  const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  const bundle = readFileSync(bundlePath);
  const { sources } = readJson(`${bundlePath}.map`);
  // The pattern below would match nothing if the source map wrote its paths in another form.
  if (!sources.includes('/index.js')) throw new Error(`the ${platform} source map does not list /index.js`);

  const forbiddenContents = [
    ...sources.filter((source) => /^\/(dev|test)\//.test(source)),
    ...TEST_LOGIN_VALUES.filter((value) => bundle.includes(value)),
  ];
  if (forbiddenContents.length > 0) throw new Error(`the ${platform} bundle contains ${forbiddenContents.join(', ')}`);

  const format = HAS_HERMES_COMPILER ? 'Hermes bytecode' : 'JavaScript';
  console.log(`${platform}: ${(bundle.length / 1e6).toFixed(2)} MB of ${format}, ${sources.length} modules`);
}

function printFonts(outputDirectory) {
  const assets = Object.values(readJson(path.join(outputDirectory, 'assetmap.json')));
  const fonts = assets.filter((asset) => ['ttf', 'otf'].includes(asset.type));
  console.log(`Fonts: ${fonts.map(({ name, type }) => `${name}.${type}`).join(', ')}`);
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'wardline-build-'));
try {
  const outputDirectory = path.join(temporaryDirectory, 'export');
  generateNativeProjects(path.join(temporaryDirectory, 'prebuild'));
  exportBundles(outputDirectory);
  PLATFORMS.forEach((platform) => checkBundle(outputDirectory, platform));
  printFonts(outputDirectory);
} catch (error) {
  console.error(`Phone build check failed: ${error.message}`);
  process.exitCode = 1;
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
