import { selectionAsync } from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useStores } from '../../contexts/StoresContext';
import { updateCard } from '../../utils/flashcards/cardUpdates';
import { gradeCard } from '../../utils/flashcards/gradeCard';
import { getDueCards } from '../../utils/flashcards/schedule';
import {
  addGrade,
  createSession,
  removeGrade,
  summarizeSession,
} from '../../utils/flashcards/session';

/** The double-tap timeout of Android; no learner reads a card faster. */
export const GRADE_COOLDOWN_MS = 300;

/**
 * A session that starts with the scan's due cards. `isCoolingDown` is true just after a grade, when
 * a press is the second half of a double tap. Ignored presses do not extend it.
 */
export function usePracticeSession(scan) {
  const { clock } = useServices();
  const { scans } = useStores();
  const [session, setSession] = useState(() => createSession(getDueCards(scan, clock.now())));
  const [isCoolingDown, setIsCoolingDown] = useState(false);
  const isSavingRef = useRef(false);
  const summary = summarizeSession(session, scan.flashcards);

  useEffect(() => {
    if (!isCoolingDown) {
      return undefined;
    }
    const timer = setTimeout(() => setIsCoolingDown(false), GRADE_COOLDOWN_MS);
    return () => clearTimeout(timer);
  }, [isCoolingDown]);

  /** Shows `nextSession` only once `progress` is stored. Ignored while another save is pending. */
  async function saveProgress(cardId, progress, nextSession) {
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    try {
      await scans.updateScan(scan.id, (current) => updateCard(current, cardId, progress));
      setSession(nextSession);
    } finally {
      isSavingRef.current = false;
    }
  }

  async function gradeCurrentCard(outcome) {
    if (isCoolingDown) {
      return;
    }
    const [card] = summary.queue;
    setIsCoolingDown(true);
    selectionAsync();
    await saveProgress(
      card.id,
      gradeCard(card, outcome, clock.now()),
      addGrade(session, card, outcome),
    );
  }

  function undoGrade() {
    const { lastGrade } = summary;
    return saveProgress(
      lastGrade.cardId,
      lastGrade.previousProgress,
      removeGrade(session, lastGrade),
    );
  }

  return {
    ...summary,
    isCoolingDown,
    gradeCurrentCard,
    undoGrade,
    restartSession: (cards) => setSession(createSession(cards)),
  };
}
