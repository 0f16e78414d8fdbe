import { useState } from 'react';
import { testLogins } from '../testLogins.js';
import { PanelButton, PanelGroup, PanelNote } from './panelParts';

const VISIBLE_MESSAGE_COUNT = 5;

/** A group of buttons. Each action resolves to the text that is shown below them. */
function ActionGroup({ title, actions }) {
  const [outcome, setOutcome] = useState(null);

  function runAction(action) {
    setOutcome('Working…');
    action.run().then(setOutcome, (error) => setOutcome(`Failed: ${error.message}`));
  }

  return (
    <PanelGroup title={title}>
      {actions.map((action) => (
        <PanelButton key={action.label} label={action.label} onPress={() => runAction(action)} />
      ))}
      {outcome && <PanelNote>{outcome}</PanelNote>}
    </PanelGroup>
  );
}

/** The controls that change or read the dev backend. */
export function BackendControls({ services, devServer }) {
  const { backend, clock } = services;

  async function setUsedToday(getUsedToday) {
    const { account } = await backend.getOrCreateAccount({ timeZone: clock.getTimeZone() });
    const usedToday = getUsedToday(account);
    await devServer.setUsedToday(account.authId, usedToday);
    return `${usedToday} of ${account.dailyQuota} used. The app shows it after its next call.`;
  }

  async function signIn({ email, password }) {
    await backend.signInWithPassword({ email, password });
    return `Signed in as ${email}, password ${password}`;
  }

  async function readInbox() {
    const messages = (await devServer.getMail()).slice(0, VISIBLE_MESSAGE_COUNT);
    return messages.map(({ to, code }) => `${to}: ${code}`).join('\n') || 'No mail yet.';
  }

  async function processDeletionRequests() {
    await devServer.processDeletionRequests();
    return 'The pending deletion requests were processed.';
  }

  return (
    <>
      <ActionGroup
        title="Test logins"
        actions={testLogins.map((login) => ({ label: login.label, run: () => signIn(login) }))}
      />
      <ActionGroup
        title="Daily quota"
        actions={[
          { label: 'Use up', run: () => setUsedToday((account) => account.dailyQuota) },
          { label: 'Reset', run: () => setUsedToday(() => 0) },
        ]}
      />
      <ActionGroup title="Mail inbox" actions={[{ label: 'Show latest codes', run: readInbox }]} />
      <ActionGroup
        title="Scheduled jobs"
        actions={[{ label: 'Process deletion requests', run: processDeletionRequests }]}
      />
    </>
  );
}
