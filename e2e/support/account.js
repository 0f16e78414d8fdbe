/** The server's record of the app's current user, anonymous or signed in. */
export function getServerAccount(page) {
  return page.evaluate(async () => {
    const { backend, clock } = window.kenletDev.services;
    const { account } = await backend.getOrCreateAccount({ timeZone: clock.getTimeZone() });
    return account;
  });
}

/** Sets the current user's count on the server. The app shows it after its next call or reload. */
export async function setUsedToday(page, devServer, usedToday) {
  const { authId } = await getServerAccount(page);
  await devServer.setUsedToday(authId, usedToday);
}

/** Signs in as a new account with `{ plan, usedToday }`, and returns `{ email, password, uid }`. */
export async function signInAsNewUser(page, devServer, accountFields) {
  const login = await devServer.createLogin(accountFields);
  await page.evaluate(
    (credentials) => window.kenletDev.services.backend.signInWithPassword(credentials),
    login,
  );
  return login;
}
