import { Router } from 'express';

export function createFakeModel() {
  return { router: Router(), stop() {} };
}
