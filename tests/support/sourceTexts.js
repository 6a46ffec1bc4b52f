import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseSync, traverse } from '@babel/core';

function listFileTexts(path) {
  const texts = [];
  const options = { configFile: false, babelrc: false, parserOpts: { plugins: ['jsx'] } };
  traverse(parseSync(readFileSync(path, 'utf8'), options), {
    CallExpression({ node }) {
      if (node.callee.name !== 't') return;
      const [{ value: text }, values] = node.arguments;
      const properties = values?.properties ?? [];
      const context = properties.find(({ key }) => key?.name === 'context')?.value.value;
      const valueNames = properties.map(({ key }) => key?.name);
      const key = context ? `${text}_${context}` : text;
      texts.push({ path, text, key, valueNames, isPlural: valueNames.includes('count') });
    },
  });
  return texts;
}

/** Lists each `t()` call of the app and the functions. `key` names its entry in a catalogue. */
export function listSourceTexts() {
  return ['src', 'functions', 'scripts']
    .flatMap((directory) => readdirSync(directory, { recursive: true }).map((name) => join(directory, name)))
    .filter((path) => /\.jsx?$/.test(path) && !path.includes('node_modules'))
    .flatMap(listFileTexts);
}
