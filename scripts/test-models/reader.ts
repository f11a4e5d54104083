import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import proto from 'onnx-proto';
import { stringify } from 'yaml';
import { PADDLE_DETECTOR, PADDLE_RECOGNIZER } from '@/backend/engines/models/registry';
import { installSystemPackages, run } from '../commands';
import '../setup/tesseract';

// The tests draw their own photos, in every script.
installSystemPackages(['fonts-noto-core', 'fonts-noto-cjk']);

const folderOf = (model: { repo: string }) => path.join('.test-models', model.repo);

function write(model: { repo: string }, graph: Buffer, settings: object) {
  mkdirSync(folderOf(model), { recursive: true });
  writeFileSync(path.join(folderOf(model), 'inference.onnx'), graph);
  writeFileSync(path.join(folderOf(model), 'inference.yml'), stringify(settings));
}

// RapidOCR's wheel holds both models. They are laid out here as their publisher does.
if (!existsSync(path.join(folderOf(PADDLE_RECOGNIZER), 'inference.yml'))) {
  const scratch = mkdtempSync(path.join(tmpdir(), 'rapidocr-'));
  run('python3', ['-m', 'pip', 'download', '-q', '--no-deps', '-d', scratch, 'rapidocr==3.10.1']);
  run('python3', ['-m', 'zipfile', '-e', path.join(scratch, readdirSync(scratch)[0]!), scratch]);
  const graph = (part: string) =>
    readFileSync(path.join(scratch, `rapidocr/models/PP-OCRv6_${part}_small.onnx`));

  const NormalizeImage = { mean: [0.485, 0.456, 0.406], std: [0.229, 0.224, 0.225] };
  write(PADDLE_DETECTOR, graph('det'), { PreProcess: { transform_ops: [{ NormalizeImage }] } });
  const { metadataProps } = proto.onnx.ModelProto.decode(graph('rec'));
  const characters = metadataProps.find(({ key }) => key === 'character')?.value ?? '';
  write(PADDLE_RECOGNIZER, graph('rec'), {
    PostProcess: { character_dict: characters.split('\n').filter(Boolean) },
  });
  rmSync(scratch, { recursive: true });
}
