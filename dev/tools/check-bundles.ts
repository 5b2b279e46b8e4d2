// Fails if a production bundle contains a fake or a test login.
import { readdir, readFile } from 'node:fs/promises';

import { TEST_PASSWORD } from '../seed/logins';

const BUNDLE_DIRECTORIES = {
  web: 'dist/_expo/static/js/web/',
  ios: 'dist-native/_expo/static/js/ios/',
  android: 'dist-native/_expo/static/js/android/',
};
// Export names survive minification.
const DEV_ONLY_PATTERN = new RegExp(
  `${TEST_PASSWORD}|losalamos\\.example|InMemory(Account|Token)|FakePush`,
);

for (const [platform, directory] of Object.entries(BUNDLE_DIRECTORIES)) {
  const directoryUrl = new URL(`../../frontend/${directory}`, import.meta.url);
  const fileNames = (await readdir(directoryUrl)).filter((fileName) => fileName.endsWith('.js'));
  if (fileNames.length === 0) throw new Error(`${directory} holds no bundle`);
  for (const fileName of fileNames) {
    const match = DEV_ONLY_PATTERN.exec(await readFile(new URL(fileName, directoryUrl), 'utf8'));
    if (match) throw new Error(`${directory}${fileName} contains "${match[0]}"`);
  }
  console.log(`${platform}: no fake and no test login in ${fileNames.length} file(s)`);
}
