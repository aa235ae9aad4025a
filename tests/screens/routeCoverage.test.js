import fs from 'node:fs';
import path from 'node:path';

function findMatches(relativeDirectory, pattern) {
  const directory = path.resolve(__dirname, relativeDirectory);
  return fs
    .readdirSync(directory)
    .flatMap((name) => fs.readFileSync(path.join(directory, name), 'utf8').match(pattern) ?? []);
}

// ESLint rejects an unused import, so an imported screen is one that its test file uses.
it('has a screen test for every component in the route table', () => {
  const routedNames = findMatches('../../src/navigation/routes', /(?<=\bcomponent: )\w+/g);
  const testedNames = findMatches('.', /(?<=^import \{ )\w+(?= \} from '.*\/src\/screens\/)/gm);

  expect(routedNames).toContain('HomeScreen');
  expect(routedNames.filter((name) => !testedNames.includes(name))).toEqual([]);
});
