// Generates both native projects in a scratch copy, and checks what they declare. Compiles nothing.
import assert from 'node:assert/strict';
import { execFileSync, execSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import configPlugins from 'expo/config-plugins.js';
import { ALWAYS, MANIFEST, OPTIONAL, PATCHED, PERMISSIONS } from './prebuild/expected.js';

const packageJson = JSON.parse(read('package.json'));

checkPatches();
afterPrebuild([], (root) => {
  for (const files of [ALWAYS, ...Object.values(OPTIONAL)]) checkFiles(root, files, true);
  checkPermissions(root);
  checkPrivacyManifests(root);
});
afterPrebuild(Object.keys(OPTIONAL), (root) => {
  checkFiles(root, ALWAYS, true);
  for (const files of Object.values(OPTIONAL)) checkFiles(root, files, false);
});
console.log('The patches are applied, and both projects generate with and without their extras.');

function read(...path) {
  const file = join(...path);
  return fs.existsSync(file) ? fs.readFileSync(file, 'utf8').replace(/>\s+</g, '><') : '';
}

function afterPrebuild(pluginsLeftOut, check) {
  const root = fs.mkdtempSync(join(tmpdir(), 'earleaf-prebuild-'));
  try {
    for (const name of ['package.json', 'assets', 'plugins', 'targets']) {
      fs.cpSync(name, join(root, name), { recursive: true });
    }
    fs.symlinkSync(resolve('node_modules'), join(root, 'node_modules'), 'junction');
    const { expo } = JSON.parse(read('app.json'));
    expo.plugins = expo.plugins.filter((plugin) => !pluginsLeftOut.includes(plugin));
    fs.writeFileSync(join(root, 'app.json'), JSON.stringify({ expo }));
    execSync('npm run -s expo -- prebuild --no-install', { cwd: root, stdio: 'pipe' });
    check(root);
  } finally {
    fs.rmSync(root, { recursive: true });
  }
}

function checkFiles(root, files, isWanted) {
  for (const [path, texts] of Object.entries(files)) {
    for (const text of texts) {
      const fault = `${path} ${isWanted ? 'lacks' : 'still has'} ${text}`;
      assert.equal(read(root, path).includes(text), isWanted, fault);
    }
  }
}

// Gradle merges each library's manifest into the app's. Those that it downloads can't be seen here.
function checkPermissions(root) {
  const libraries = Object.keys(packageJson.dependencies).map((name) =>
    read('node_modules', name, 'android/src/main/AndroidManifest.xml'),
  );
  const tags = [read(root, MANIFEST), ...libraries].join().match(/<uses-permission [^>]+>/g);
  const nameOf = (tag) => tag.match(/android:name="(.+?)"/)[1];
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
  const asked = [...new Set(tags.map(nameOf))].filter((name) => !removed.includes(name));
  assert.deepEqual(asked.sort(), PERMISSIONS);
  assert.deepEqual(read(root, 'ios/Earleaf/Info.plist').match(/\w+UsageDescription/g), null);
}

// A manifest counts only if its own target copies it.
function checkPrivacyManifests(root) {
  const project = configPlugins.IOSConfig.XcodeUtils.getPbxproj(root);
  const phases = project.hash.project.objects.PBXResourcesBuildPhase;
  for (const target of ['Earleaf', 'expo-sharing-extension']) {
    const { buildPhases } = project.pbxTargetByName(target);
    const resources = buildPhases.flatMap(({ value }) => phases[value]?.files ?? []);
    const manifests = resources.filter(({ comment }) => comment.includes('PrivacyInfo.xcprivacy'));
    assert.equal(manifests.length, 1, `${target} must copy one privacy manifest.`);
  }
  // The widgets' target takes every file in its folder.
  assert.match(read(root, 'targets/widgets/PrivacyInfo.xcprivacy'), /1C8F\.1/);
}

function checkPatches() {
  for (const [name, lines] of Object.entries(PATCHED)) {
    checkFiles('patches', { [`${name}+${packageJson.dependencies[name]}.patch`]: lines }, true);
  }
  for (const patch of fs.readdirSync('patches')) {
    const [, name, version] = patch.replace(/^(@[^+]+)\+/, '$1/').match(/(.+)\+(.+)\.patch/);
    assert.equal(packageJson.dependencies[name], version, `${name} must be pinned to ${version}.`);
    // Only a patch that has been applied can be reversed.
    execFileSync('git', [
      'apply',
      '--reverse',
      '--check',
      '--ignore-whitespace',
      join('patches', patch),
    ]);
    const isPrebuilt = read('node_modules', name, 'expo-module.config.json').includes(
      '"publication"',
    );
    assert(
      !isPrebuilt || packageJson.expo.autolinking.android.buildFromSource.includes(name),
      `Android ignores ${patch} unless ${name} is listed under buildFromSource.`,
    );
  }
}
