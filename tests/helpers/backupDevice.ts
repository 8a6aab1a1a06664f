import { offerJsonFile, pickFile } from '@/services/files/textFiles';
import { createAppStores } from '@/state/appStores';
import { readBackup, writeBackup } from '@/storage/backup/backupFile';

import { createFakeRoutes } from './fakeRoutes';
import { createFaultyStore } from './faultyStore';

/** The app's stores with no screen. The test mocks `textFiles`, through which backups come and go. */
export const openDevice = async (storage = createFaultyStore()) => {
    const billing = { getEntitlement: () => Promise.reject(new Error('offline')) };
    const stores = createAppStores({ storage, billing, routes: createFakeRoutes(null) });
    await stores.load();
    const exportText = async () => {
        offerJsonFile.mockResolvedValueOnce('taken');
        await stores.backups.exportFile(() => {});
        return offerJsonFile.mock.lastCall[1];
    };
    const importText = async (text, onProgress = () => {}) => {
        pickFile.mockResolvedValueOnce({ bytes: 1, readText: async () => text });
        const outcome = await stores.backups.previewFile(() => {});
        return (outcome.confirm ? await outcome.confirm(onProgress) : outcome).name;
    };
    return {
        ...stores,
        exportText,
        importText,
        take: async (data, onProgress) => importText(await writeBackup(data), onProgress),
        contents: async () => (await readBackup(await exportText())).data,
    };
};
