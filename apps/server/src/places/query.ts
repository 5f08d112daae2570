import type { Readings, WordIndex } from './word-index.js';
import { CORNER_WORDS, FULL_WEIGHT, isNumber, weightOf, wordsOf } from './words.js';

const MAX_WORDS = 14;
const INITIAL_WEIGHT = 0.5;
/** A label shows the first name, so a match on another one is less convincing. */
const ALIAS_COVERAGE = 0.6;
/** "apto 502" is for the driver, and says nothing about where the building is. */
const FLAT_NUMBER =
  /(?<=\d.*) (?:apto?|apartamento|ap|piso|oficina|unidad|local|flat) (?:\d+|\p{L})\b/gu;

export interface Token {
  word: string;
  weight: number;
  readings: Readings;
  /** This token's bit in a set of tokens. */
  bit: number;
}

/** How one text accounts for some of the query. */
export interface Match {
  /** The tokens that it took, as bits. */
  used: number;
  /** Their weights, each times the quality of its reading. */
  gain: number;
  /** The share of the text that was typed, from 0 to 1. */
  coverage: number;
  /** Whether it took a word that means something by itself, unlike "de" or "avenida". */
  isTelling: boolean;
  /** Whether the words were typed in the text's order, with nothing telling between them. */
  isInOrder: boolean;
}

export const NO_MATCH: Match = { used: 0, gain: 0, coverage: 0, isTelling: false, isInOrder: true };

export class Query {
  readonly tokens: Token[];
  readonly weight: number;
  readonly namesCorner: boolean;
  private readonly knownWords: Uint8Array;

  constructor(
    text: string,
    private readonly index: WordIndex,
  ) {
    const words = wordsOf(wordsOf(text).slice(0, MAX_WORDS).join(' ').replace(FLAT_NUMBER, ''));
    this.tokens = words.map((word, at) => ({
      word,
      weight: Math.min(weightOf(word), word.length > 1 || isNumber(word) ? 1 : INITIAL_WEIGHT),
      readings: index.read(word, at === words.length - 1),
      bit: 1 << at,
    }));
    this.weight = this.tokens.reduce((sum, { weight }) => sum + weight, 0);
    this.namesCorner = words.slice(1, -1).some((word) => CORNER_WORDS.has(word)) || /&/.test(text);
    this.knownWords = new Uint8Array(index.weights.length);
    for (const { readings } of this.tokens)
      for (const id of readings.keys()) this.knownWords[id] = 1;
  }

  /** Pairs a text's words with tokens that are not `taken`, the best pair first. */
  match(text: number, taken: number): Match {
    const words = this.index.texts[text] ?? [];
    if (!words.some((word) => this.knownWords[word])) return NO_MATCH;

    const pairs: { word: number; at: number; token: Token; quality: number }[] = [];
    words.forEach((word, at) => {
      if (!this.knownWords[word]) return;
      for (const token of this.tokens) {
        const quality = taken & token.bit ? undefined : token.readings.get(word);
        if (quality) pairs.push({ word, at, token, quality });
      }
    });
    pairs.sort((one, other) => other.quality - one.quality);

    const match = { ...NO_MATCH };
    const bitsByWord: number[] = [];
    for (const { word, at, token, quality } of pairs) {
      if (bitsByWord[at] || match.used & token.bit) continue;
      const wordWeight = this.index.weights[word] ?? 0;
      bitsByWord[at] = token.bit;
      match.used |= token.bit;
      match.gain += token.weight * quality;
      match.coverage += wordWeight;
      match.isTelling ||= wordWeight === FULL_WEIGHT && token.weight >= INITIAL_WEIGHT;
    }
    match.coverage /= words.reduce((sum, word) => sum + (this.index.weights[word] ?? 0), 0);
    // "Pasaje A" has no telling word, yet typed in full it names a street.
    match.isTelling ||= words.length > 1 && bitsByWord.filter(Boolean).length === words.length;
    match.isInOrder = this.runsOn(bitsByWord.filter(Boolean));
    return match;
  }

  /** The best match among a thing's names. */
  matchAny(texts: readonly number[], taken: number): Match {
    let best = NO_MATCH;
    texts.forEach((text, at) => {
      const found = this.match(text, taken);
      const match = at === 0 ? found : { ...found, coverage: found.coverage * ALIAS_COVERAGE };
      if (match.gain + match.coverage / 2 > best.gain + best.coverage / 2) best = match;
    });
    return best;
  }

  private runsOn(bits: number[]): boolean {
    return bits.every((bit, at) => {
      const before = bits[at - 1];
      if (before === undefined) return true;
      const isBetween = (token: Token): boolean =>
        token.bit > before && token.bit < bit && !bits.includes(token.bit);
      const divides = (token: Token): boolean =>
        token.weight === FULL_WEIGHT || CORNER_WORDS.has(token.word);
      return bit > before && !this.tokens.some((token) => isBetween(token) && divides(token));
    });
  }
}
