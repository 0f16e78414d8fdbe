import { browserLocalPersistence } from 'firebase/auth';
import { createPortableServices } from '../../services/createPortableServices';
import { createImages } from '../../services/images/createImages';
import { devSettings, loadDevSettings } from '../controlPanel/devSettings';
import { openControlPanel } from '../controlPanel/panelVisibility';
import { createDevConnection } from '../createDevConnection';
import { createDevServices } from '../createDevServices';
import { registerDevApp } from '../registerDevApp';
import { setFontScale } from './emulatePhoneWindow';
import { BrowserPdfViewer } from './services/BrowserPdfViewer';
import { BrowserTabLayout } from './services/BrowserTabLayout';
import { createBrowserFiles } from './services/createBrowserFiles';
import { createBrowserPrinter } from './services/createBrowserPrinter';
import { createBrowserSharing } from './services/createBrowserSharing';
import { createFakeCamera } from './services/createFakeCamera';

async function createBrowserServices({ devServer, printServerUrl }) {
  const files = await createBrowserFiles();
  return {
    ...createPortableServices(),
    files,
    images: createImages({ files }),
    sharing: createBrowserSharing({ files }),
    printer: createBrowserPrinter(printServerUrl),
    links: {
      openUrl: async (url) => {
        window.open(url, '_blank', 'noopener');
      },
      // The control panel holds the preview's camera permission.
      openSettings: async () => openControlPanel(),
    },
    systemAppearance: {
      setAppearance(appearance) {
        document.documentElement.style.colorScheme =
          appearance === 'system' ? 'light dark' : appearance;
      },
    },
    cameraPermission: { getStatus: async () => 'granted', request: async () => 'granted' },
    Camera: createFakeCamera({ devSettings, devServer }),
    PdfViewer: BrowserPdfViewer,
    TabLayout: BrowserTabLayout,
  };
}

async function createPreviewServices(connection) {
  const deviceServices = await createBrowserServices(connection);
  await loadDevSettings(deviceServices.keyValueStorage);
  const persistence = browserLocalPersistence;
  const services = createDevServices({ deviceServices, persistence, connection });
  // For the flows in e2e/ and the browser's console.
  window.kenletDev = { services, devSettings, setFontScale };
  return services;
}

/** The note sits where a phone has its status bar, so it covers nothing of the app. */
function showPreviewNote() {
  const note = document.getElementById('preview-note');
  const hasModelServer = process.env.EXPO_PUBLIC_HAS_MODEL_SERVER === 'true';
  note.textContent = `${hasModelServer ? 'Preview' : 'AI answers are samples'} · Control panel`;
  note.addEventListener('click', openControlPanel);
  note.hidden = false;
}

export function startPreview() {
  const connection = createDevConnection('preview', window.location.href);
  showPreviewNote();
  registerDevApp({
    servicesPromise: createPreviewServices(connection),
    devServer: connection.devServer,
    hasSampleCamera: true,
  });
}
