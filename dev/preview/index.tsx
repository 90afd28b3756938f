/** The entry point of the browser preview: stand-ins for the phone, and the real server. */
import * as indexedDbStore from 'idb-keyval';
import {createRoot} from 'react-dom/client';
import initSqlJs from 'sql.js';
import {createApi} from '../../src/api/Api';
import {App} from '../../src/App';
import {i18n} from '../../src/i18n';
import type {Services} from '../../src/platform/Services';
import {createDevControls, type DevControls} from '../standIns/controls';
import {createDeviceServices} from '../standIns/device';
import {createStorageServices} from '../standIns/storage';
import {BrowserDateTimePicker} from './BrowserDateTimePicker';
import {documentPicker, photoPicker, shareSheet} from './browserFiles';
import {ControlPanel} from './ControlPanel';

declare global {
  interface Window {
    devControls: DevControls;
    i18n: typeof i18n;
  }
}

const CONTROLS_KEY = 'devControls';

const controls = createDevControls(
  JSON.parse(localStorage.getItem(CONTROLS_KEY) ?? '{}'),
);
controls.watch(
  state => state,
  state => localStorage.setItem(CONTROLS_KEY, JSON.stringify(state)),
);
// The preview server refuses API requests that carry this cookie.
controls.watch(
  state => state.isOnline,
  isOnline => {
    document.cookie = `isOnline=${isOnline}; path=/`;
  },
);
window.devControls = controls;
window.i18n = i18n;

async function renderPreview() {
  const sqlJs = await initSqlJs({locateFile: name => `/sql.js/${name}`});
  const services: Services = {
    ...createStorageServices(sqlJs, indexedDbStore),
    ...createDeviceServices(controls),
    createApi,
    photoPicker,
    documentPicker,
    shareSheet,
    DateTimePicker: BrowserDateTimePicker,
    defaultServerUrl: `${location.origin}/api`,
  };
  createRoot(document.getElementById('app')!).render(
    <App services={services} />,
  );
  const panel = window.parent.document.getElementById('panel');
  if (panel) {
    createRoot(panel.appendChild(document.createElement('div'))).render(
      <ControlPanel controls={controls} />,
    );
    window.addEventListener('pagehide', () => panel.replaceChildren());
  }
}

void renderPreview();
