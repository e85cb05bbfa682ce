import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from '@jest/globals';

const infoPlist = readFileSync('ios/Marksheaf/Info.plist', 'utf8');
const xcodeProject = readFileSync('ios/Marksheaf.xcodeproj/project.pbxproj', 'utf8');

test.each(readdirSync('src/assets/fonts'))('the iOS project bundles and registers %s', fileName => {
  expect(xcodeProject).toContain(`${fileName} in Resources`);
  expect(infoPlist).toContain(`<string>${fileName}</string>`);
});
