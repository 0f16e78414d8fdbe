import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

const HOST = '127.0.0.1';

function createIdToken(uid) {
  const claims = Buffer.from(JSON.stringify({ sub: uid })).toString('base64url');
  return `e30.${claims}.signature`;
}

function readUid(idToken) {
  return idToken && JSON.parse(Buffer.from(idToken.split('.')[1], 'base64url')).sub;
}

/** `handleRequest({ name, body, uid })` returns `{ status?, json }`. */
async function startServer(handleRequest) {
  const server = createServer(async (request, response) => {
    const { status = 200, json } = handleRequest({
      name: new URL(request.url, `http://${HOST}`).pathname.split('/').at(-1),
      body: await text(request),
      uid: readUid(request.headers.authorization),
    });
    response.writeHead(status, { Connection: 'close' }).end(JSON.stringify(json));
  });
  await once(server.listen(0, HOST), 'listening');
  return { port: server.address().port, close: () => once(server.close(), 'close') };
}

/**
 * Auth's REST API and the callable protocol on loopback, for the real SDK. Tokens expire at once,
 * so that every call refreshes its token. By default a callable replies with its caller's uid.
 */
export async function startFakeFirebase() {
  const emailsByUid = new Map();
  const deletedUids = new Set();
  const handleCall = jest.fn(({ uid }) => ({ json: { result: { uid } } }));

  function createSession(uid, email) {
    emailsByUid.set(uid, email);
    return {
      json: { localId: uid, idToken: createIdToken(uid), refreshToken: uid, expiresIn: '1' },
    };
  }

  function createRefusal(message) {
    return { status: 400, json: { error: { message } } };
  }

  const authHandlers = {
    'accounts:signUp': () => createSession(`anonymous-${emailsByUid.size + 1}`),
    'accounts:signInWithPassword': (body) => {
      const { email, password } = JSON.parse(body);
      return password === 'correct'
        ? createSession('account-1', email)
        : createRefusal('INVALID_LOGIN_CREDENTIALS');
    },
    'accounts:lookup': (body) => {
      const uid = readUid(JSON.parse(body).idToken);
      return { json: { users: [{ localId: uid, email: emailsByUid.get(uid) }] } };
    },
    token: (body) => {
      const uid = new URLSearchParams(body).get('refresh_token');
      return deletedUids.has(uid)
        ? createRefusal('USER_NOT_FOUND')
        : { json: { access_token: createIdToken(uid), refresh_token: uid, expires_in: '1' } };
    },
  };

  const auth = await startServer(({ name, body }) => authHandlers[name](body));
  const functions = await startServer(handleCall);

  return {
    emulator: {
      host: HOST,
      authPort: auth.port,
      functionsPort: functions.port,
      firestorePort: functions.port,
    },
    handleCall,
    deletedUids,
    closeAuth: auth.close,
    closeFunctions: functions.close,
    close: () => Promise.all([auth.close(), functions.close()]),
  };
}
