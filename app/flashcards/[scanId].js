export { FlashcardsScreen as default } from '../../screens/flashcards/FlashcardsScreen';
