import { englishAnswers } from '../../../dev/backend/model/englishAnswers.js';

export function createFlashcards(cardCount) {
  return Array.from({ length: cardCount }, (_, index) => ({
    question: `Question ${index}`,
    answer: `Answer ${index}`,
  }));
}

export function createMathAnswer({ problem = '2*x = 6', answer = 'x = 3', ...overrides } = {}) {
  return {
    confidence: 0.9,
    summary: 'A linear equation',
    concept: 'Do the same to both sides.',
    problem: { text: problem, latex: problem },
    steps: [{ explanation: 'Divide by 2.', formula: { text: 'x = 6/2', latex: 'x=\\frac{6}{2}' } }],
    answer: { text: answer, latex: answer },
    ...overrides,
  };
}

/** One valid model answer for each schema name, without `isRecognized`. */
export const MODEL_ANSWERS = {
  food: englishAnswers.food,
  nature: englishAnswers.nature,
  product: englishAnswers.product,
  vehicle: englishAnswers.vehicle,
  vinDetails: englishAnswers.vehicle,
  math: createMathAnswer(),
  ocr: {
    confidence: 0.9,
    label: 'Notice',
    summary: 'A notice.',
    text: 'Closed today',
    sourceLang: 'en',
  },
  study: {
    confidence: 0.9,
    label: 'Cells',
    summary: 'About cells.',
    guide: '## Cells',
    flashcards: createFlashcards(5),
  },
  translation: { sourceLang: 'en', translatedText: 'Cerrado mañana' },
};

export function createChatResponse(content, { finishReason = 'stop', refusal } = {}) {
  return JSON.stringify({
    choices: [{ finish_reason: finishReason, message: { content, refusal } }],
  });
}
