import type {Api} from '../api/Api';
import type {SiteVersions} from '../api/liveConnection';
import type {Schemas, ServerRecord} from '../domain/records';

const FIRST_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 60_000;

interface Listener {
  onNewVersion: () => void;
  /** The listener pulls, which renews an expired access token, and then connects again. */
  onReconnectDue: () => void;
}

/** Compares the site versions that the server announces with those that the phone has. */
export class LiveUpdates {
  private readonly api: Api;
  private readonly listener: Listener;
  private knownVersions: SiteVersions = {};
  private announcedVersions: SiteVersions = {};
  private closeConnection: (() => void) | null = null;
  private reconnectTimer: ReturnType<typeof setTimeout> | null = null;
  private reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;

  constructor(api: Api, listener: Listener) {
    this.api = api;
    this.listener = listener;
  }

  hasNewVersion(): boolean {
    return Object.entries(this.announcedVersions).some(
      ([siteId, version]) => version > (this.knownVersions[siteId] ?? 0),
    );
  }

  /** Call before a pull, which covers every version announced so far. */
  clearAnnouncedVersions(): void {
    this.announcedVersions = {};
  }

  recordAccount({sites}: Schemas['Account']): void {
    const previousVersions = this.knownVersions;
    this.knownVersions = Object.fromEntries(
      sites.map(({site, latestVersion}) => [site.id, latestVersion]),
    );
    // An open connection learns of a new site only at its next heartbeat.
    if (sites.some(({site}) => !(site.id in previousVersions))) {
      this.disconnect();
    }
  }

  /** If no other write came between, the announcement of this one needs no pull. */
  recordOwnWrite({siteId, version}: ServerRecord): void {
    if (this.knownVersions[siteId] === version - 1) {
      this.knownVersions[siteId] = version;
    }
  }

  /** Does nothing while connected or waiting to reconnect. */
  connect(): void {
    if (this.closeConnection || this.reconnectTimer) {
      return;
    }
    this.closeConnection = this.api.openLiveConnection({
      onVersions: versions => {
        this.reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;
        Object.assign(this.announcedVersions, versions);
        if (this.hasNewVersion()) {
          this.listener.onNewVersion();
        }
      },
      onClose: () => this.scheduleReconnect(),
    });
  }

  disconnect(): void {
    this.closeConnection?.();
    this.closeConnection = null;
    clearTimeout(this.reconnectTimer ?? undefined);
    this.reconnectTimer = null;
  }

  private scheduleReconnect() {
    this.closeConnection = null;
    this.reconnectTimer = setTimeout(() => {
      this.reconnectTimer = null;
      this.listener.onReconnectDue();
    }, this.reconnectDelayMs);
    this.reconnectDelayMs = Math.min(
      this.reconnectDelayMs * 2,
      MAX_RECONNECT_DELAY_MS,
    );
  }
}
