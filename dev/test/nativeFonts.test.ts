import { readFileSync } from 'node:fs';
import path from 'node:path';
import { FONTS } from '@shelfwyrm/tokens';
import { expect, it } from 'vitest';
import { MOBILE_DIRECTORY } from '../native/mobileProject';

function readProjectFile(filePath: string): string {
  return readFileSync(path.join(MOBILE_DIRECTORY, filePath), 'latin1');
}

it.each(Object.values(FONTS))('links the font %s in both native projects', (postScriptName) => {
  const gradleScript = readProjectFile('android/app/build.gradle');
  const fontPath = new RegExp(`'${postScriptName}': '(.+)'`).exec(gradleScript)?.[1];
  expect(fontPath).toBeDefined();

  const modulePath = `../../node_modules/@expo-google-fonts/${fontPath}`;
  expect(readProjectFile('ios/Shelfwyrm.xcodeproj/project.pbxproj')).toContain(
    `"../${modulePath}"`,
  );
  expect(readProjectFile('ios/Shelfwyrm/Info.plist')).toContain(path.basename(modulePath));

  // The font's name table is UTF-16BE.
  const encodedName = Buffer.from(postScriptName, 'utf16le').swap16().toString('latin1');
  expect(readProjectFile(modulePath).includes(encodedName)).toBe(true);
});
