import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  LANGUAGE_TOOL_HOME,
  LANGUAGE_TOOL_VERSION,
} from '@/backend/engines/tutor/language-tool-home';
import { attempt, hasCommand } from '../commands';

const POM = `<project>
  <modelVersion>4.0.0</modelVersion>
  <groupId>local</groupId>
  <artifactId>grammar</artifactId>
  <version>1</version>
  <dependencies>
    <dependency>
      <groupId>org.languagetool</groupId>
      <artifactId>languagetool-server</artifactId>
      <version>${LANGUAGE_TOOL_VERSION}</version>
    </dependency>
  </dependencies>
</project>`;

function install(): boolean {
  if (!hasCommand('java') || !hasCommand('mvn')) return false;
  console.log(`Installing LanguageTool (250 MB) in ${LANGUAGE_TOOL_HOME}`);
  mkdirSync(path.dirname(LANGUAGE_TOOL_HOME), { recursive: true });
  // The folder appears whole or not at all, so an interrupted set-up is simply run again.
  const staging = mkdtempSync(`${LANGUAGE_TOOL_HOME}.part-`);
  const [pom, jars] = [path.join(staging, 'pom.xml'), path.join(staging, 'jars')];
  writeFileSync(pom, POM);
  const goal = ['dependency:copy-dependencies', '-DincludeScope=runtime'];
  const copied = attempt('mvn', ['-q', '-B', '-f', pom, ...goal, `-DoutputDirectory=${jars}`]);
  if (copied) renameSync(jars, LANGUAGE_TOOL_HOME);
  rmSync(staging, { recursive: true });
  return copied;
}

console.log(
  existsSync(LANGUAGE_TOOL_HOME) || install()
    ? "LanguageTool is installed: the tutor's grammar corrections."
    : "LanguageTool could not be installed. For the tutor's corrections, install Java 17 and " +
        'Maven and run the set-up again, or set LANGUAGETOOL_URL.',
);
