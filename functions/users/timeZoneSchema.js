import { IANAZone } from 'luxon';
import { z } from 'zod';

const MAX_TIME_ZONE_CHARACTERS = 64;

/** A phone can report a zone that is newer than the server's database; that must not block it. */
export const timeZoneSchema = z
  .string()
  .max(MAX_TIME_ZONE_CHARACTERS)
  .transform((timeZone) => (IANAZone.create(timeZone).isValid ? timeZone : 'UTC'));
