// Runs every step of the Android and iOS release builds that needs only Node.
import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {ROOT} from './freshness.mjs';

const APP = join(ROOT, 'app');
const API_URL = 'https://supply.example';
const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const ONLY_ON = {
  'react-native-maps': 'ios',
  '@maplibre/maplibre-react-native': 'android',
  'react-native-vision-camera-barcode-scanner': 'android',
};
const BROWSER_ONLY = ['barcode-detector', 'leaflet', 'react-native-web'];

const installed = path => join(ROOT, 'node_modules', path);
const readJson = path => JSON.parse(readFileSync(path, 'utf8'));
const belongsOn = (platform, name) => (ONLY_ON[name] ?? platform) === platform;

const NATIVE_MODULES = Object.keys(readJson(join(APP, 'package.json')).dependencies).filter(
  name => name !== 'react-native' && existsSync(installed(`${name}/android/build.gradle`)),
);

const attempt = ([command, ...args], apiUrl = API_URL) =>
  spawnSync(command, args, {
    cwd: APP,
    encoding: 'utf8',
    maxBuffer: Infinity,
    env: {...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: apiUrl},
  });

function outputOf(commandLine) {
  const {status, stdout, stderr, error} = attempt(commandLine);
  assert.equal(status, 0, `${commandLine.join(' ')}\n${error ?? stdout + stderr}`);
  return stdout;
}

const script = (path, ...args) => [process.execPath, installed(path), ...args];

/** The app's code and the native projects share names that no compiler checks. */
function checkSharedNames() {
  const read = path => readFileSync(join(APP, path), 'utf8');
  const [, scheme] = /'(\w+):\/\//.exec(read('src/navigation/scheme.ts'));
  const expectations = {
    'android/app/src/main/AndroidManifest.xml': [
      `android:scheme="${scheme}"`,
      'permission.CAMERA',
      'permission.ACCESS_FINE_LOCATION',
      'permission.POST_NOTIFICATIONS',
    ],
    'android/app/build.gradle': ['"public/tiles"'],
    'ios/Supply/Info.plist': [
      `<string>${scheme}</string>`,
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'Ionicons.ttf',
    ],
    'ios/Supply.xcodeproj/project.pbxproj': ['path = ../public/tiles;'],
  };
  for (const [path, names] of Object.entries(expectations)) {
    names.forEach(name => assert.ok(read(path).includes(name), `${path} lacks ${name}`));
  }
  for (const path of ['public/tiles', 'android/app/src/main/res/drawable/ic_notification.xml']) {
    assert.ok(existsSync(join(APP, path)), `${path} is missing`);
  }
}

/** Returns the list that Gradle and CocoaPods link from. */
function checkLinking(platform) {
  const autolink = (command, target) =>
    JSON.parse(outputOf(script('expo/bin/autolinking', command, '--json', '--platform', target)));
  const linking = autolink('react-native-config', platform);
  const expoModules = autolink('resolve', platform === 'ios' ? 'apple' : platform).modules;
  // `run-android` and `run-ios` find the project through React Native's own command.
  const cli = JSON.parse(outputOf(script('react-native/cli.js', 'config', '--platform', platform)));
  assert.equal(cli.project[platform]?.sourceDir, join(APP, platform));

  const expected = NATIVE_MODULES.filter(name => belongsOn(platform, name));
  for (const {dependencies} of [linking, cli]) {
    const linked = NATIVE_MODULES.filter(
      name =>
        dependencies[name]?.platforms[platform] ||
        expoModules.some(({packageName}) => packageName === name),
    );
    assert.deepEqual(linked, expected);
  }
  console.log(`${platform}: ${expected.length} native modules link`);
  return linking;
}

function checkCodegen(platform, linking, out) {
  const folder = join(out, 'build/generated/autolinking');
  mkdirSync(folder, {recursive: true});
  writeFileSync(join(folder, 'autolinking.json'), JSON.stringify(linking));
  const log = outputOf(
    script(
      'react-native/scripts/generate-codegen-artifacts.js',
      '-p',
      APP,
      '-t',
      platform,
      '-o',
      out,
    ),
  );
  const specs = Object.values(linking.dependencies)
    .map(({root}) => readJson(join(root, 'package.json')).codegenConfig)
    .filter(config => config && !config.includesGeneratedCode)
    .map(({name}) => name);
  assert.deepEqual(
    specs.filter(name => !log.includes(`Generating Native Code for ${name} `)),
    [],
    log,
  );
  console.log(`${platform}: codegen read ${specs.length} modules`);
}

/** As Gradle and Xcode call it. */
const bundling = (platform, bundle) =>
  script(
    'expo/bin/cli',
    'export:embed',
    ...['--platform', platform, '--dev', 'false', '--minify', 'false'],
    ...['--entry-file', join(APP, 'index.js'), '--bundle-output', bundle],
    ...['--sourcemap-output', `${bundle}.map`, '--assets-dest', `${bundle}.assets`],
  );

function checkBundle(platform, out) {
  const bundle = join(out, 'main.js');
  outputOf(bundling(platform, bundle));
  const code = readFileSync(bundle, 'utf8');
  assert.ok(code.includes(`"${API_URL}"`), 'The bundle lacks the API address.');
  assert.ok(/"bg-brand-fill":\s*\{/.test(code), 'The bundle lacks the compiled class names.');

  // Importing a module that is not linked would crash the app.
  const {sources} = readJson(`${bundle}.map`);
  const strays = [
    ...BROWSER_ONLY,
    ...NATIVE_MODULES.filter(name => !belongsOn(platform, name)),
  ].filter(name => sources.some(source => source.includes(`node_modules/${name}/`)));
  assert.deepEqual(strays, [], `The ${platform} bundle imports ${strays.join(' and ')}.`);

  const hermesc = installed(`hermes-compiler/hermesc/${HERMESC[process.platform]}`);
  outputOf([hermesc, '-w', '-O', '-emit-binary', '-out', `${bundle}.hbc`, bundle]);
  console.log(
    `${platform}: ${(statSync(`${bundle}.hbc`).size / 1e6).toFixed(1)} MB of Hermes bytecode`,
  );
}

function checkAddressIsRequired(out) {
  for (const apiUrl of ['', 'http://localhost:4000']) {
    const {status, stdout, stderr} = attempt(bundling('android', join(out, 'refused.js')), apiUrl);
    assert.notEqual(status, 0, `A release was bundled for "${apiUrl}".`);
    assert.match(stdout + stderr, /Set EXPO_PUBLIC_API_URL/);
  }
  console.log('A release without an https address is refused');
}

const out = mkdtempSync(join(tmpdir(), 'supply-phones-'));
try {
  for (const platform of ['android', 'ios']) {
    checkCodegen(platform, checkLinking(platform), join(out, platform));
    checkBundle(platform, join(out, platform));
  }
  checkAddressIsRequired(out);
  checkSharedNames();
} finally {
  rmSync(out, {recursive: true});
}
