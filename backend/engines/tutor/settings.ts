import * as z from 'zod';

const address = z
  .url({ protocol: /^https?$/ })
  .transform((url) => url.replace(/(\/v[12])?\/*$/, ''))
  .optional();
const optional = z.string().optional();

export const tutorSettings = {
  TUTOR_SERVER_URL: address.describe('A llama.cpp or vLLM server, in place of the embedded tutor'),
  TUTOR_SERVER_MODEL: optional.describe("The model's name on that server"),
  TUTOR_SERVER_KEY: optional.describe("That server's API key"),
  TUTOR_MODEL_FILE: optional.describe('A GGUF chat model to embed, in place of the default'),
  LANGUAGETOOL_URL: address.describe('A LanguageTool server, in place of the one started here'),
};
