// Builds what a release ships, without a native SDK, and fails if development code is in it.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { SEED_LOGINS } from '../backend/dev/seed/logins';

const PREBUILD_INPUTS = ['app.json', 'app.config.ts', 'package.json', 'assets', 'plugins'];
const DEVELOPMENT_SOURCE_PATTERN = /(^|\/)(dev|test|e2e|bench)\/|\.test\.[jt]sx?$/;

function runCommand(command: string, args: string[], cwd = '.'): void {
  execFileSync(command, args, { cwd, stdio: 'inherit' });
}

function listFiles(directory: string, suffix: string): string[] {
  const names = readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter((name) =>
    name.endsWith(suffix),
  );
  assert.ok(names.length > 0, `${directory} has no file that ends in ${suffix}`);
  return names.map((name) => path.join(directory, name));
}

function assertFileContains(file: string, text: string): void {
  assert.ok(readFileSync(file).includes(text), `${file} lacks "${text}"`);
}

function assertFilesLack(files: readonly string[], texts: readonly string[]): void {
  for (const file of files) {
    const content = readFileSync(file);
    for (const text of texts) assert.ok(!content.includes(text), `${file} contains "${text}"`);
  }
}

function assertNoDevelopmentCode(outputDirectory: string, codeSuffix: string): void {
  const developmentSources = listFiles(outputDirectory, '.map')
    .flatMap((file) => (JSON.parse(readFileSync(file, 'utf8')) as { sources: string[] }).sources)
    .filter(
      (source) => !source.includes('node_modules/') && DEVELOPMENT_SOURCE_PATTERN.test(source),
    );
  assert.deepEqual(developmentSources, []);

  const testPhones = Object.values(SEED_LOGINS).map(({ phone }) => phone);
  assertFilesLack(listFiles(outputDirectory, codeSuffix), testPhones);
}

function checkAndroidProject(sourceDirectory: string): void {
  const manifestPath = path.join(sourceDirectory, 'AndroidManifest.xml');
  assertFileContains(manifestPath, 'android:allowBackup="false"');
  assertFileContains(manifestPath, 'SYSTEM_ALERT_WINDOW" tools:node="remove"');
  assertFileContains(manifestPath, 'WRITE_CONTACTS" tools:node="remove"');
  assertFilesLack([manifestPath], ['usesCleartextTraffic="true"']);
  assertFileContains(manifestPath, 'android.intent.action.SEND"');
  assertFileContains(manifestPath, 'android:mimeType="application/vnd.ms-excel"');
  assertFilesLack([manifestPath], ['READ_SMS', 'RECEIVE_SMS']);
  // WorkManager declares this permission, and reschedules the background task with it on boot.
  assertFilesLack([manifestPath], ['RECEIVE_BOOT_COMPLETED" tools:node="remove"']);

  const styles = readFileSync(path.join(sourceDirectory, 'res/values/styles.xml'), 'utf8');
  const getStyle = (name: string): string =>
    styles.split('<style ').find((style) => style.startsWith(`name="${name}"`)) ?? '';
  assert.match(getStyle('AppTheme'), /"android:textViewStyle">@style\/AppTextView</);
  assert.match(getStyle('AppTextView'), /"android:useBoundsForWidth"[^>]*>false</);
}

function checkIosProject(sourceDirectory: string): void {
  const appDelegatePath = path.join(sourceDirectory, 'AppDelegate.swift');
  assertFileContains(appDelegatePath, 'isExcludedFromBackup = true');
  // The scene delegate gets the factory from the app delegate, and creates the window itself.
  assertFileContains(appDelegatePath, 'ExpoReactNativeFactoryProvider');
  assertFilesLack([appDelegatePath], ['UIWindow(frame:']);

  const infoPlistPath = path.join(sourceDirectory, 'Info.plist');
  assertFileContains(infoPlistPath, '<string>EXExpoAppSceneDelegate</string>');
  assertFileContains(infoPlistPath, 'NSContactsUsageDescription');
  assertFileContains(infoPlistPath, '<string>processing</string>');
  assertFileContains(infoPlistPath, '<string>com.expo.modules.backgroundtask.processing</string>');
}

/** Runs in a copy of the project, so that a developer's android/ and ios/ are left alone. */
function checkNativeProjects(projectDirectory: string): void {
  const getPath = (name: string): string => path.join(projectDirectory, name);
  for (const name of PREBUILD_INPUTS) cpSync(name, getPath(name), { recursive: true });
  symlinkSync(path.resolve('node_modules'), getPath('node_modules'));
  runCommand('npx', ['expo', 'prebuild', '--no-install'], projectDirectory);

  checkAndroidProject(getPath('android/app/src/main'));
  checkIosProject(getPath('ios/Pheri'));
  assertFileContains(getPath('ios/expo-sharing-extension/Info.plist'), 'SupportsFileWithMaxCount');
  assertFileContains(getPath('ios/Pheri/Pheri.entitlements'), 'group.app.pheri.vendor');
}

function checkDatePickerPatch(): void {
  const libraryDirectory = 'node_modules/react-native-date-picker';
  // React Native logs an error at launch for a module provider that lacks `getTurboModule:`.
  assertFilesLack([path.join(libraryDirectory, 'package.json')], ['modulesProvider']);
  for (const file of listFiles(path.join(libraryDirectory, 'android/src'), 'LocaleProp.java')) {
    assertFileContains(file, 'Locale.forLanguageTag');
  }
}

function checkPhoneBundles(outputDirectory: string): void {
  const options = ['--platform', 'android', '--platform', 'ios', '--source-maps'];
  runCommand('npx', ['expo', 'export', ...options, '--output-dir', outputDirectory]);
  assertNoDevelopmentCode(outputDirectory, '.hbc');
}

/** Runs in plain Node, where a worker thread has no TypeScript loader. It must exit by itself. */
const WORKER_CHECK_SCRIPT = `Promise.all([
  import('./dist/runtime/workerPool.js'),
  import('./dist/modules/spreadsheets/statements/service.js'),
]).then(async ([{ createWorkerPool }, { readUpload }]) => {
  const moduleUrl = url.pathToFileURL('dist/modules/spreadsheets/statements/service.js').href;
  const file = Buffer.from('Date,Narration,Credit\\n01/11/2026,UPI/ASHA PATIL,100');
  const task = { moduleUrl, run: readUpload };
  const { credits } = await createWorkerPool().runTask(task, [file, '2026-11-02', {}]);
  console.log(credits[0].amountPaise);
})`;

function checkServerBuild(): void {
  rmSync('backend/dist', { recursive: true, force: true });
  runCommand('npm', ['run', 'build'], 'backend');
  assertNoDevelopmentCode('backend/dist', '.js');
  const options = { cwd: 'backend', encoding: 'utf8', timeout: 60_000 } as const;
  assert.match(execFileSync(process.execPath, ['--eval', WORKER_CHECK_SCRIPT], options), /10000/);
}

const { values: flags } = parseArgs({ options: { 'native-only': { type: 'boolean' } } });
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'pheri-prebuild-'));
try {
  checkNativeProjects(temporaryDirectory);
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
checkDatePickerPatch();
if (!flags['native-only']) {
  checkPhoneBundles('dist');
  checkServerBuild();
}
console.log('The release checks passed.');
