import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { normalizeVin, parseVin, VIN_LENGTH, VinError } from '../../functions/shared/parseVin';
import { getVinErrorMessage } from './getVinErrorMessage';

/** A VIN copied from a listing often carries its label. No VIN starts so, since none has an I. */
const LEADING_LABEL = /^\s*VIN\W*/i;

/**
 * The state of a VinField. `validVin` is parseVin's result, or null. A VIN that is too short has
 * no `errorMessage` until `finishEditing`.
 */
export function useVinInput(initialText) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [text, setText] = useState(initialText);
  const [isEditing, setIsEditing] = useState(false);
  const currentYear = new Date(clock.now()).getFullYear();
  const parsedVin = parseVin(text.replace(LEADING_LABEL, ''), { currentYear });
  const characterCount = parsedVin.vin.length;
  const isTooShort = parsedVin.error === VinError.INVALID_LENGTH && characterCount < VIN_LENGTH;
  const isIncomplete = isTooShort && (isEditing || characterCount === 0);

  function changeText(nextText) {
    setText(nextText);
    setIsEditing(true);
  }

  return {
    text,
    characterCount,
    validVin: parsedVin.error ? null : parsedVin,
    errorMessage: parsedVin.error && !isIncomplete ? getVinErrorMessage(parsedVin, t) : null,
    hasTypedText: characterCount > 0 && parsedVin.vin !== normalizeVin(initialText),
    changeText,
    finishEditing: () => setIsEditing(false),
  };
}
