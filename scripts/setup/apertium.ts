import { installSystemPackages } from '../commands';

// The Italian pair runs cg3's programs but does not depend on that package.
const PACKAGES = [
  'apertium',
  'cg3',
  'apertium-eng-spa',
  'apertium-fr-es',
  'apertium-spa-ita',
  'apertium-es-pt',
];

console.log(
  installSystemPackages(PACKAGES)
    ? 'Apertium is installed: basic translation between English, Spanish, French, Italian and Portuguese.'
    : `Apertium could not be installed. For basic translation, install: ${PACKAGES.join(', ')}.`,
);
