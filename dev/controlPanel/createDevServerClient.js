/** Calls the dev server at `url`. The dev entries and the flows share it. */
export function createDevServerClient(url) {
  async function sendRequest(path, options) {
    const response = await fetch(`${url}${path}`, options);
    if (!response.ok) {
      throw new Error(`The dev server answered ${path} with status=${response.status}`);
    }
    return response;
  }

  function postJson(path, body) {
    const headers = { 'Content-Type': 'application/json' };
    return sendRequest(path, { method: 'POST', headers, body: JSON.stringify(body) });
  }

  return {
    url,
    getSampleUrl: (sampleName) => `${url}/samples/${sampleName}`,
    async getSampleBytes(sampleName) {
      const response = await sendRequest(`/samples/${sampleName}`);
      return new Uint8Array(await response.arrayBuffer());
    },
    /** Newest first. Without `to`, the messages of every address. */
    async getMail(to) {
      const response = await sendRequest(to ? `/mail?to=${encodeURIComponent(to)}` : '/mail');
      return response.json();
    },
    /** Returns `{ email, password, uid }` of a new account with a verified address. */
    async createLogin({ plan = 'free', usedToday = 0 } = {}) {
      const response = await postJson('/logins', { plan, usedToday });
      return response.json();
    },
    setModelBehavior: (requestId, behavior) =>
      postJson('/model/behaviors', { requestId, behavior }),
    setUsedToday: (uid, usedToday) => postJson(`/users/${uid}/quota`, { usedToday }),
    /** Without `uid`, the requests of every user. */
    processDeletionRequests: (uid) => postJson('/jobs/processDeletionRequests', { uid }),
  };
}
