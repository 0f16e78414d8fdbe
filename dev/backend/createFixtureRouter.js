import { fileURLToPath } from 'node:url';
import { Router } from 'express';
import { getAdminAuth } from '../../functions/firebaseAdmin.js';
import { updateUser } from '../../functions/users/updateUser.js';
import { createDevCoreServices } from '../functions/createDevCoreServices.js';
import { SAMPLES } from '../samples/index.js';

const IMAGE_DIRECTORY = fileURLToPath(new URL('../samples/images', import.meta.url));

function sendSample(request, response) {
  const { name } = request.params;
  const sample = SAMPLES.find((candidate) => [candidate.name, candidate.fileName].includes(name));
  if (sample) {
    response.sendFile(sample.fileName, { root: IMAGE_DIRECTORY });
  } else {
    response.status(404).json({ error: `No sample has name=${name}` });
  }
}

async function setUsedToday(request, response) {
  const { uid, email = null, emailVerified } = await getAdminAuth().getUser(request.params.uid);
  const call = {
    services: createDevCoreServices(),
    caller: { uid, email, isEmailVerified: emailVerified },
    data: {},
    ipAddress: request.ip,
  };
  const account = await updateUser(call, () => ({ usedToday: request.body.usedToday }));
  response.json({ account });
}

/** Routes that give the control panel and the flows a sample image or a quota state. */
export function createFixtureRouter() {
  return Router().get('/samples/:name', sendSample).post('/users/:uid/quota', setUsedToday);
}
