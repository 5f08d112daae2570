import editDistance from 'damerau-levenshtein';
import { addTo } from '../city/geometry.js';
import { equivalentsOf, FILLER_WEIGHT, isNumber, weightOf, wordsOf } from './words.js';

/** The indexed words that a typed word may stand for, by id, each with a quality up to 1. */
export type Readings = Map<number, number>;

const CONTRACTION_QUALITY = 0.97;
/** A prefix's quality rises by `PREFIX_GAIN` as more of the word is typed. */
const PREFIX_QUALITY = { last: 0.75, earlier: 0.65 };
const PREFIX_GAIN = 0.2;
const TYPO_QUALITY = [0.65, 0.5];
const HALF_TYPED_TYPO_QUALITY = 0.52;
const MIN_LENGTH_FOR_TYPOS = [4, 8];
const MIN_LENGTH_FOR_HALF_TYPED_TYPO = 6;
/** Bounds the time that one typed word can take. */
const MAX_TYPO_TRIALS = 150;

function lettersOf(word: string): number {
  let letters = 0;
  for (let at = 0; at < word.length; at++) letters |= 1 << (word.charCodeAt(at) & 31);
  return letters;
}

function hasAtMost(bits: number, count: number): boolean {
  return bits === 0 || (count > 0 && hasAtMost(bits & (bits - 1), count - 1));
}

/** Every word of every name, sorted, with the names that hold it. */
export class WordIndex {
  private readonly words: string[];
  private readonly letters: Int32Array;
  readonly weights: number[];
  /** By word id, the ids of the texts that hold the word. */
  readonly holders: number[][];
  /** By text id, its words' ids. */
  readonly texts: number[][];

  constructor(texts: readonly string[]) {
    const split = texts.map(wordsOf);
    const holders = new Map<string, number[]>();
    split.forEach((words, text) => words.forEach((word) => addTo(holders, word, text)));
    this.words = [...holders.keys()].sort();
    this.letters = Int32Array.from(this.words, lettersOf);
    this.weights = this.words.map(weightOf);
    this.holders = this.words.map((word) => [...new Set(holders.get(word))]);
    this.texts = split.map((words) => words.map((word) => this.firstFrom(word)));
  }

  read(typed: string, isLast: boolean): Readings {
    const readings: Readings = new Map();
    if (!isNumber(typed)) {
      this.addTypos(typed, isLast, readings);
      if (isLast || typed.length === 1 || weightOf(typed) > FILLER_WEIGHT) {
        this.addPrefixes(typed, isLast ? PREFIX_QUALITY.last : PREFIX_QUALITY.earlier, readings);
      }
    }
    for (const word of [...equivalentsOf(typed), typed]) {
      const id = this.firstFrom(word);
      if (this.words[id] === word) readings.set(id, word === typed ? 1 : CONTRACTION_QUALITY);
    }
    return readings;
  }

  private addPrefixes(typed: string, quality: number, readings: Readings): void {
    for (let id = this.firstFrom(typed); ; id++) {
      const word = this.words[id];
      if (!word?.startsWith(typed)) return;
      readings.set(id, quality + (PREFIX_GAIN * typed.length) / word.length);
    }
  }

  private addTypos(typed: string, isLast: boolean, readings: Readings): void {
    const allowed = MIN_LENGTH_FOR_TYPOS.filter((length) => typed.length >= length).length;
    if (allowed === 0) return;
    const typedLetters = lettersOf(typed);
    const mayBeHalfTyped = isLast && typed.length >= MIN_LENGTH_FOR_HALF_TYPED_TYPO;
    let trials = 0;

    for (let id = 0; id < this.words.length && trials < MAX_TYPO_TRIALS; id++) {
      // One edit adds at most one letter and drops at most one, which rules out most words.
      const letters = this.letters[id] ?? 0;
      if (!hasAtMost(typedLetters & ~letters, allowed)) continue;
      const word = this.words[id] ?? '';
      const extra = word.length - typed.length;
      if (Math.abs(extra) <= allowed && hasAtMost(letters & ~typedLetters, allowed)) {
        if (word[0] !== typed[0] && word.at(-1) !== typed.at(-1)) continue;
        trials++;
        const { steps } = editDistance(typed, word);
        if (steps <= allowed) readings.set(id, TYPO_QUALITY[steps - 1] ?? 1);
      }
      if (mayBeHalfTyped && extra > 0 && !readings.has(id) && word.startsWith(typed.slice(0, 2))) {
        trials++;
        const { steps } = editDistance(typed, word.slice(0, typed.length));
        if (steps <= 1) readings.set(id, HALF_TYPED_TYPO_QUALITY);
      }
    }
  }

  /** The id of the first word that does not sort before `word`. */
  private firstFrom(word: string): number {
    let [low, high] = [0, this.words.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((this.words[middle] ?? '') < word) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
