// Copies the npm files that the server's pages load into its git-ignored static directory.
import { cpSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'server/src/garita/static/vendor';

const LIBRARY_FILES = [
  'lightweight-charts/dist/lightweight-charts.standalone.production.js',
  'trix/dist/trix.umd.min.js',
  'trix/dist/trix.css',
];

const FONT_FILES = [
  '@expo-google-fonts/plus-jakarta-sans/500Medium/PlusJakartaSans_500Medium.ttf',
  '@expo-google-fonts/plus-jakarta-sans/600SemiBold/PlusJakartaSans_600SemiBold.ttf',
  '@expo-google-fonts/plus-jakarta-sans/700Bold/PlusJakartaSans_700Bold.ttf',
  '@expo-google-fonts/jetbrains-mono/500Medium/JetBrainsMono_500Medium.ttf',
];

function copyPackageFiles(files: string[], outputDirectory: string): void {
  for (const file of files) {
    cpSync(path.join('node_modules', file), path.join(outputDirectory, path.basename(file)));
  }
}

copyPackageFiles(LIBRARY_FILES, OUTPUT_DIRECTORY);
copyPackageFiles(FONT_FILES, path.join(OUTPUT_DIRECTORY, 'fonts'));
