import { ALL_DATA } from '@/backend/engines/reading/alphabets';
import { installSystemPackages } from '../commands';

const packages = ALL_DATA.map((name) => `tesseract-ocr-${name.replaceAll('_', '-')}`);
console.log(
  installSystemPackages(packages)
    ? "Tesseract's language data is installed."
    : "Could not install Tesseract's language data. Set TESSDATA_PREFIX to a folder that has it.",
);
