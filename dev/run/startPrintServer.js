import { chromium } from '@playwright/test';
import express from 'express';
import { LOOPBACK_HOST } from '../backend/ports.js';
import { startDevServer } from '../backend/startDevServer.js';
import { getChromiumLaunchOptions } from './getChromiumLaunchOptions.js';

const MAX_HTML_SIZE = '10mb';

/** Chromium runs only for the request: text PDFs are rare, and an idle browser holds memory. */
async function printHtml(html) {
  const browser = await chromium.launch({ ...getChromiumLaunchOptions(), handleSIGINT: false });
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({ format: 'A4' });
  } finally {
    await browser.close();
  }
}

/** The preview's stand-in for expo-print: `POST /pdf` turns the HTML of the body into a PDF. */
export function startPrintServer(port) {
  const router = express.Router();
  router.post('/pdf', express.text({ limit: MAX_HTML_SIZE }), async (request, response) => {
    response.type('pdf').send(await printHtml(request.body));
  });
  return startDevServer({ host: LOOPBACK_HOST, port, routers: [router] });
}
