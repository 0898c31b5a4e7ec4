// Writes a model folder in M2M100's layout that "translates" word for word from a table.
// It proves the wiring (loading, tokenising, language tokens, generating), never quality.
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

// --- The few protobuf messages of onnx.proto that we need; numbers are its field numbers. ---
const varint = (n) => {
  const bytes = [];
  for (let v = BigInt.asUintN(64, BigInt(n)); ; v >>= 7n) {
    if (v < 128n) return Buffer.from([...bytes, Number(v)]);
    bytes.push(Number(v & 127n) | 128);
  }
};
const int = (field, n) => Buffer.concat([varint(field << 3), varint(n)]);
const msg = (field, ...parts) => {
  const body = Buffer.concat(parts.map((part) => Buffer.from(part)));
  return Buffer.concat([varint((field << 3) | 2), varint(body.length), body]);
};
const [FLOAT, INT64, BOOL] = [1, 7, 9];
const attribute = ([name, v]) =>
  Array.isArray(v)
    ? msg(5, msg(1, name), ...v.map((n) => int(8, n)), int(20, 7))
    : msg(5, msg(1, name), int(3, v), int(20, 2));
const node = (op, inputs, output, attributes = {}, domain = '') =>
  msg(
    1,
    ...inputs.map((name) => msg(1, name)),
    msg(2, output),
    msg(4, op),
    ...Object.entries(attributes).map(attribute),
    msg(7, domain),
  );
const constant = (name, dims, values) =>
  msg(5, ...dims.map((d) => int(1, d)), int(2, INT64), msg(7, ...values.map(varint)), msg(8, name));
const port = (field) => (name, type, dims) =>
  msg(
    field,
    msg(1, name),
    msg(2, msg(1, int(1, type), msg(2, ...dims.map((d) => msg(1, typeof d === 'string' ? msg(2, d) : int(1, d)))))),
  );
const [input, output] = [port(11), port(12)];
const model = (...graph) =>
  Buffer.concat([
    int(1, 8),
    msg(7, msg(2, 'tiny'), ...graph),
    msg(8, msg(1, ''), int(2, 17)),
    msg(8, msg(1, 'ai.onnx.ml'), int(2, 2)),
  ]);

/** `rows` are aligned words, e.g. [{ de: 'Guten', pt: 'Bom' }, { de: 'Tag', pt: 'dia' }]. */
function writeTinyM2M100(folder, rows) {
  const languages = [...new Set(rows.flatMap(Object.keys))];
  const languageTokens = languages.map((code) => `__${code}__`);
  const specials = ['<s>', '<pad>', '</s>', '<unk>', ...languageTokens];
  const MISS = '▁[?]'; // what the model says for a word, or a language pair, that it has no row for

  // A real BPE vocabulary: every word is reached by merging its letters from the left.
  const pieces = new Set([...specials, MISS, '▁']);
  const merges = new Set();
  for (const word of rows.flatMap(Object.values)) {
    let prefix = '▁';
    for (const letter of word) {
      merges.add(`${prefix} ${letter}`);
      pieces.add(letter).add((prefix += letter));
    }
  }
  const vocab = Object.fromEntries([...pieces].map((piece, id) => [piece, id]));
  const V = pieces.size;
  const EOS = vocab['</s>'];

  const table = new Map();
  for (const from of languages) {
    for (const to of languages) {
      const key = (token) => (vocab[`__${from}__`] * V + vocab[`__${to}__`]) * V + token;
      table.set(key(EOS), EOS);
      for (const row of rows) if (row[from] && row[to]) table.set(key(vocab[`▁${row[from]}`]), vocab[`▁${row[to]}`]);
    }
  }

  // The "hidden state" of a token is its id.
  const encoder = model(
    constant('axis2', [1], [2]),
    node('Cast', ['input_ids'], 'ids', { to: FLOAT }),
    node('Unsqueeze', ['ids', 'axis2'], 'last_hidden_state'),
    input('input_ids', INT64, ['batch_size', 'source_length']),
    input('attention_mask', INT64, ['batch_size', 'source_length']),
    output('last_hidden_state', FLOAT, ['batch_size', 'source_length', 1]),
  );

  // The key cache holds the ids said so far: [</s>, __target__, word, ...]. Its length is the position.
  const cache = ['decoder.key', 'decoder.value', 'encoder.key', 'encoder.value'];
  const decoder = model(
    constant('zero', [1], [0]),
    constant('one', [1], [1]),
    constant('V', [], [V]),
    constant('cacheShape', [4], [0, 1, 1, 1]),
    constant('rowShape', [2], [0, -1]),
    constant('offOn', [2], [0, 100]),
    node('Cast', ['input_ids'], 'latest', { to: FLOAT }),
    node('Reshape', ['latest', 'cacheShape'], 'entry'),
    node('Concat', ['past_key_values.0.decoder.key', 'entry'], 'present.0.decoder.key', { axis: 2 }),
    ...cache.slice(1).map((name) => node('Identity', [`past_key_values.0.${name}`], `present.0.${name}`)),
    ...[
      ['present.0.decoder.key', 'said'],
      ['encoder_hidden_states', 'source'],
    ].flatMap(([from, name]) => [
      node('Reshape', [from, 'rowShape'], `${name}Float`),
      node('Cast', [`${name}Float`], name, { to: INT64 }),
      node('Shape', [name], `${name}Length`, { start: 1 }),
      node('Sub', [`${name}Length`, 'one'], `${name}Last`),
    ]),
    node('Min', ['saidLast', 'sourceLast'], 'position'),
    node('Min', ['saidLast', 'one'], 'targetPosition'),
    node('Gather', ['source', 'zero'], 'from', { axis: 1 }),
    node('Gather', ['said', 'targetPosition'], 'to', { axis: 1 }),
    node('Gather', ['source', 'position'], 'word', { axis: 1 }),
    node('Mul', ['from', 'V'], 'k1'),
    node('Add', ['k1', 'to'], 'k2'),
    node('Mul', ['k2', 'V'], 'k3'),
    node('Add', ['k3', 'word'], 'key'),
    node(
      'LabelEncoder',
      ['key'],
      'next',
      { keys_int64s: [...table.keys()], values_int64s: [...table.values()], default_int64: vocab[MISS] },
      'ai.onnx.ml',
    ),
    node('Cast', ['offOn'], 'offOnFloat', { to: FLOAT }),
    node('OneHot', ['next', 'V', 'offOnFloat'], 'logits'),
    input('input_ids', INT64, ['batch_size', 1]),
    input('encoder_hidden_states', FLOAT, ['batch_size', 'source_length', 1]),
    input('encoder_attention_mask', INT64, ['batch_size', 'source_length']),
    input('use_cache_branch', BOOL, [1]),
    ...cache.map((name) => input(`past_key_values.0.${name}`, FLOAT, ['batch_size', 1, `past_${name}`, 1])),
    output('logits', FLOAT, ['batch_size', 1, V]),
    ...cache.map((name) => output(`present.0.${name}`, FLOAT, ['batch_size', 1, `present_${name}`, 1])),
  );

  const ids = { bos_token_id: 0, pad_token_id: 1, eos_token_id: EOS, decoder_start_token_id: EOS };
  const special = (id) => ({ SpecialToken: { id, type_id: 0 } });
  const template = [special(languageTokens[0]), { Sequence: { id: 'A', type_id: 0 } }, special('</s>')];
  const metaspace = { type: 'Metaspace', replacement: '▁', add_prefix_space: true, prepend_scheme: 'always' };
  const files = {
    'config.json': {
      model_type: 'm2m_100',
      is_encoder_decoder: true,
      vocab_size: V,
      d_model: 1,
      encoder_layers: 1,
      decoder_layers: 1,
      encoder_attention_heads: 1,
      decoder_attention_heads: 1,
      ...ids,
    },
    'generation_config.json': ids,
    'tokenizer_config.json': {
      tokenizer_class: 'M2M100Tokenizer',
      model_max_length: 1024,
      bos_token: '<s>',
      pad_token: '<pad>',
      eos_token: '</s>',
      unk_token: '<unk>',
      additional_special_tokens: languageTokens,
    },
    'tokenizer.json': {
      added_tokens: specials.map((content) => ({ id: vocab[content], content, special: true, normalized: false })),
      normalizer: null,
      pre_tokenizer: metaspace,
      post_processor: { type: 'TemplateProcessing', single: template, pair: template, special_tokens: {} },
      decoder: metaspace,
      model: { type: 'BPE', unk_token: '<unk>', fuse_unk: true, vocab, merges: [...merges] },
    },
  };
  mkdirSync(join(folder, 'onnx'), { recursive: true });
  for (const [name, json] of Object.entries(files)) writeFileSync(join(folder, name), JSON.stringify(json));
  writeFileSync(join(folder, 'onnx/encoder_model_quantized.onnx'), encoder);
  writeFileSync(join(folder, 'onnx/decoder_model_merged_quantized.onnx'), decoder);
}

const words = (de, pt) => de.split(' ').map((word, index) => ({ de: word, pt: pt.split(' ')[index] }));

/** A model that knows a few German sentences in Portuguese. Returns its folder. */
export function writeTestModel(folder) {
  writeTinyM2M100(folder, [
    ...words(
      'Guten Morgen Der neue Dienstplan ist da. Bitte lesen: Wir beginnen um Uhr.',
      'Bom dia O novo horário está aqui. Favor ler: Nós começamos às horas.',
    ),
  ]);
  return folder;
}
