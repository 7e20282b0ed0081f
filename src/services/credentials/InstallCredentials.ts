import type { Receipt } from '../../domain/entitlement/entitlement';
import type { Caller } from '../oralApi/OralApi';
import { SerialQueue } from '../SerialQueue';
import type { SecretStore } from './SecretStore';

const INSTALL_ID_KEY = 'installId';
const PENDING_DELETION_KEY = 'pendingDeletion';

/** Keeps the secret that identifies this install to the server, and any unfinished deletion. */
export class InstallCredentials {
  private readonly installIdQueue = new SerialQueue();
  private readonly deletionQueue = new SerialQueue();

  constructor(
    private readonly secretStore: SecretStore,
    private readonly createUuid: () => string,
  ) {}

  /** The id is created on first use, so an install without one has never contacted the server. */
  getInstallId(): Promise<string> {
    return this.installIdQueue.run(async () => {
      const storedId = await this.secretStore.getItem(INSTALL_ID_KEY);
      if (storedId !== null) return storedId;
      const installId = this.createUuid();
      await this.secretStore.setItem(INSTALL_ID_KEY, installId);
      return installId;
    });
  }

  /** Replaces the install id, if there is one, with a pending deletion. */
  scheduleDeletion(receipt: Receipt | null): Promise<void> {
    return this.installIdQueue.run(async () => {
      const installId = await this.secretStore.getItem(INSTALL_ID_KEY);
      if (installId === null) return;
      const caller: Caller = { installId, receipt };
      // No sitting starts while a deletion is pending, so only the earlier id can own any data.
      if ((await this.secretStore.getItem(PENDING_DELETION_KEY)) === null) {
        await this.secretStore.setItem(PENDING_DELETION_KEY, JSON.stringify(caller));
      }
      await this.secretStore.removeItem(INSTALL_ID_KEY);
    });
  }

  /** Resolves once no deletion is pending. If `sendDeletion` rejects, it stays pending. */
  completeDeletion(sendDeletion: (caller: Caller) => Promise<void>): Promise<void> {
    return this.deletionQueue.run(async () => {
      const pendingDeletion = await this.secretStore.getItem(PENDING_DELETION_KEY);
      if (pendingDeletion === null) return;
      await sendDeletion(JSON.parse(pendingDeletion) as Caller);
      await this.secretStore.removeItem(PENDING_DELETION_KEY);
    });
  }
}
