import { createStore } from 'zustand/vanilla';
import { ScanStatus } from '../../constants/scans.js';
import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { AppError, getErrorCode } from '../../utils/AppError.js';
import { applyAnalysisResult } from '../../utils/scans/applyAnalysisResult.js';
import { createAnalysisCall } from './createAnalysisCall.js';
import { createDraftQueue } from './createDraftQueue.js';
import { createMeteredCaller } from './createMeteredCaller.js';
import { createPendingRequests } from './createPendingRequests.js';
import { getFailureChanges } from './getFailureChanges.js';

/**
 * Runs AI requests, at most one per scan. `activeScanIds` lists the scans that have one, and
 * `refusedScanId` the scan whose analysis the user started and the daily quota refused.
 */
export function createAnalysisStore({ services, queryClient, scans, settings, account }) {
  const { crashReporter, createId, files } = services;
  const store = createStore(() => ({ activeScanIds: [], refusedScanId: null }));
  const abortControllers = new Map();
  const pendingRequests = createPendingRequests({ services, scans, account });
  const parts = { services, queryClient, scans, account, pendingRequests };
  const callMeteredFunction = createMeteredCaller(parts);
  const draftQueue = createDraftQueue({ ...parts, runAnalysis });

  async function runExclusively(scanId, task) {
    const abortController = new AbortController();
    abortControllers.set(scanId, abortController);
    store.setState({ activeScanIds: [...abortControllers.keys()] });
    try {
      return await task(abortController.signal);
    } finally {
      abortControllers.delete(scanId);
      store.setState({ activeScanIds: [...abortControllers.keys()] });
    }
  }

  async function saveFailure(scanId, error) {
    const errorCode = getErrorCode(error);
    const scan = scans.getScan(scanId);
    if (!scan) {
      return;
    }
    const changes = getFailureChanges(scan, errorCode);
    if (errorCode === ErrorCode.UNKNOWN) {
      crashReporter.reportError(error);
    } else if (changes.status === ScanStatus.FAILED) {
      crashReporter.reportErrorCode(errorCode);
    }
    draftQueue.scheduleRetry();
    await scans
      .updateScan(scanId, () => changes)
      .catch(() => scans.updateScanInMemory(scanId, changes));
  }

  async function analyzeScan(scanId, analysisInput, signal) {
    try {
      const scan = await scans.updateScan(scanId, (current) => ({
        status: ScanStatus.ANALYZING,
        errorCode: null,
        isCapturing: undefined,
        analysisInput: analysisInput ?? current.analysisInput,
      }));
      if (!scan) {
        return ErrorCode.CANCELLED;
      }
      await callMeteredFunction({
        scanId,
        signal,
        createCall: () => createAnalysisCall(scan, { files, lang: settings.getLanguage() }),
        applyResult: (current, result) => applyAnalysisResult(current, result, createId),
      });
      return null;
    } catch (error) {
      await saveFailure(scanId, error);
      return getErrorCode(error);
    }
  }

  async function runAnalysis(scanId, analysisInput) {
    if (abortControllers.has(scanId)) {
      return ErrorCode.DUPLICATE_REQUEST;
    }
    return runExclusively(scanId, (signal) => analyzeScan(scanId, analysisInput, signal));
  }

  /**
   * Never rejects: resolves to null or to the ErrorCode, which the scan holds too. `analysisInput`
   * is `{ vin }` or `{ problemText }`, and is kept for a retry.
   */
  async function startAnalysis(scanId, analysisInput) {
    const errorCode = await runAnalysis(scanId, analysisInput);
    if (errorCode === ErrorCode.QUOTA_EXCEEDED) {
      store.setState({ refusedScanId: scanId });
    }
    return errorCode;
  }

  /** Translates the scan's current text. Rejects with an AppError; the status does not change. */
  async function translateScan(scanId, targetLang) {
    if (abortControllers.has(scanId)) {
      throw new AppError(ErrorCode.DUPLICATE_REQUEST, `scanId=${scanId} has a request in flight`);
    }
    const { text } = scans.getScan(scanId).result;
    await runExclusively(scanId, (signal) =>
      callMeteredFunction({
        scanId,
        signal,
        createCall: () => ({ name: 'translate', data: { text, targetLang } }),
        applyResult: (scan, translation) => ({
          hasUserEdits: true,
          result: { ...scan.result, ...translation, translatedSourceText: text },
        }),
      }),
    );
  }

  function cancelAnalysis(scanId) {
    abortControllers.get(scanId)?.abort();
  }

  async function start() {
    await pendingRequests.load();
    await scans.waitUntilLoaded();
    await draftQueue.start();
  }

  function reset() {
    pendingRequests.clearRequests();
    abortControllers.forEach((abortController) => abortController.abort());
  }

  scans.subscribeToChanges(({ type, scan }) => type === 'deleted' && cancelAnalysis(scan.id));

  return {
    ...store,
    startAnalysis,
    translateScan,
    cancelAnalysis,
    clearRefusal: () => store.setState({ refusedScanId: null }),
    start,
    stop: draftQueue.stop,
    reset,
  };
}
