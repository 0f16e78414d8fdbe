import {
  MAX_FLASHCARD_COUNT,
  MAX_TITLE_CHARACTERS,
  MIN_FLASHCARD_COUNT,
} from '../../../functions/shared/limits.js';

const DEFINITION = /^(?<term>(?:\S+ ){0,2}\S+) (?<verb>is|are|es|son) (?<meaning>.{10,}?)\.?$/u;
const KEYWORD = /\p{L}{4,}/gu;
const MAX_SENTENCE_CHARACTERS = 400;

function capitalizeText(text) {
  return text[0].toUpperCase() + text.slice(1);
}

function escapeMarkdown(text) {
  return text.replace(/[\\`*_[\]<>#]/g, '\\$&');
}

/** Cards that each blank out one word of `sentence`, longest word first. */
function createClozeCards(sentence, phrases) {
  const keywords = [...new Set(sentence.match(KEYWORD))].sort((a, b) => b.length - a.length);
  return keywords.map((keyword) => ({
    question: phrases.formatCloze(sentence.replace(keyword, '_____')),
    answer: keyword,
  }));
}

/** Every card that a sentence allows, best first. */
function createCards(sentence, phrases) {
  const definition = DEFINITION.exec(sentence)?.groups;
  if (!definition) {
    return createClozeCards(sentence, phrases);
  }
  const term = definition.term.replace(/^\p{Lu}(?=\p{Ll})/u, (letter) => letter.toLowerCase());
  const question = phrases.formatQuestion(term, ['are', 'son'].includes(definition.verb));
  return [
    { question, answer: capitalizeText(definition.meaning) },
    ...createClozeCards(sentence, phrases),
  ];
}

function formatGuideItem(sentence) {
  const term = DEFINITION.exec(sentence)?.groups.term ?? '';
  const boldTerm = term && `**${escapeMarkdown(term)}**`;
  return `- ${boldTerm}${escapeMarkdown(sentence.slice(term.length))}`;
}

/** Builds a guide and flashcards from recognized text, or returns null if there is too little. */
export function createStudyAnswer({ text, confidence }, phrases) {
  const [title, ...lines] = text.split(/\n+/);
  const sentences = [...new Set(lines.join(' ').split(/(?<=[.!?])\s+/))]
    .map((sentence) => sentence.slice(0, MAX_SENTENCE_CHARACTERS))
    .slice(0, MAX_FLASHCARD_COUNT);
  const cardGroups = sentences.map((sentence) => createCards(sentence, phrases));
  const bestCards = cardGroups.flatMap((cards) => cards.slice(0, 1));
  const extraCards = cardGroups.flatMap((cards) => cards.slice(1));
  const flashcards = [...bestCards, ...extraCards].slice(
    0,
    Math.max(bestCards.length, MIN_FLASHCARD_COUNT),
  );
  if (flashcards.length < MIN_FLASHCARD_COUNT) {
    return null;
  }

  const guide = [
    `## ${phrases.keyPointsHeading}`,
    sentences.map(formatGuideItem).join('\n'),
    `## ${phrases.adviceHeading}`,
    phrases.advice,
  ].join('\n\n');
  return {
    confidence,
    label: title.slice(0, MAX_TITLE_CHARACTERS),
    summary: phrases.summary,
    guide,
    flashcards,
  };
}
