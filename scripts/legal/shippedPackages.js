import { readFileSync } from 'node:fs';

// Libraries list these as dependencies, but they run only on the machine that builds the app.
const BUILD_TOOLS = [
  /^@babel\/(?!runtime$)|^babel-|^@types\//,
  /^@expo\/(?!vector-icons$|dom-webview$|log-box$)|^expo-(?:build-properties|modules-autolinking)$/,
  /^@react-native\/(?:codegen|community-cli-plugin|gradle-plugin)$/,
  /^(?:@bacons\/xcode|hermes-compiler|metro-source-map|convert-source-map|react-devtools-core)$/,
  /^(?:commander|glob|tinyglobby|ws|xml2js|yargs)$/,
];

/** The production dependencies and theirs, each as `{ name, folder, license }`. */
export function listShippedPackages() {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  const found = new Map();

  function locate(name, from) {
    const folder = `${from && `${from}/`}node_modules/${name}`;
    if (folder in packages || !from) return folder;
    return locate(name, from.slice(0, Math.max(0, from.lastIndexOf('/node_modules/'))));
  }

  function visit(from) {
    for (const name of Object.keys(packages[from].dependencies ?? {})) {
      const folder = locate(name, from);
      if (found.has(folder) || BUILD_TOOLS.some((tool) => tool.test(name))) continue;
      found.set(folder, { name, folder, license: packages[folder].license });
      visit(folder);
    }
  }

  visit('');
  return [...found.values()].sort((a, b) => a.name.localeCompare(b.name, 'en'));
}
