import { createStore } from 'zustand/vanilla';

const EMPTY_STATE = { scans: [], isLoaded: false, unreadableCount: 0 };

function compareNewestFirst(first, second) {
  return second.createdAt - first.createdAt;
}

/** The scans in memory, newest first. An unchanged scan keeps its identity, so its row is reused. */
export function createScanList() {
  const store = createStore(() => EMPTY_STATE);
  const scansById = new Map();

  function addScans(newScans) {
    const addedScans = newScans.filter((scan) => !scansById.has(scan.id));
    if (addedScans.length === 0) {
      return;
    }
    addedScans.forEach((scan) => scansById.set(scan.id, scan));
    addedScans.sort(compareNewestFirst);

    const { scans } = store.getState();
    if (scans.length === 0 || addedScans.at(-1).createdAt >= scans[0].createdAt) {
      store.setState({ scans: addedScans.concat(scans) });
    } else if (addedScans[0].createdAt <= scans.at(-1).createdAt) {
      store.setState({ scans: scans.concat(addedScans) });
    } else {
      store.setState({ scans: scans.concat(addedScans).sort(compareNewestFirst) });
    }
  }

  function replaceScan(scan) {
    const scans = store.getState().scans.slice();
    scans[scans.indexOf(scansById.get(scan.id))] = scan;
    scansById.set(scan.id, scan);
    store.setState({ scans });
  }

  function removeScans(scanIds) {
    scanIds.forEach((scanId) => scansById.delete(scanId));
    store.setState({ scans: store.getState().scans.filter((scan) => scansById.has(scan.id)) });
  }

  function clearScans() {
    scansById.clear();
    store.setState({ ...EMPTY_STATE, isLoaded: true });
  }

  const getScan = (scanId) => scansById.get(scanId) ?? null;

  return { store, getScan, addScans, replaceScan, removeScans, clearScans };
}
