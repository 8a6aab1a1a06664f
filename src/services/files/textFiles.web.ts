import { getDocumentAsync } from 'expo-document-picker';

import type { FileOffer, PickedFile } from './textFiles';

/** A FileReader, unlike `Blob.text`, follows a UTF-16 byte-order mark. */
const readText = (file: Blob): Promise<string> =>
    new Promise((resolve, reject) => {
        const reader = new FileReader();
        reader.onload = () => resolve(reader.result as string);
        reader.onerror = () => reject(new Error('The file could not be read'));
        reader.readAsText(file);
    });

export const pickFile = async (): Promise<PickedFile | null> => {
    const { file, uri = '' } = (await getDocumentAsync({ base64: false })).assets?.at(0) ?? {};
    URL.revokeObjectURL(uri);
    return file ? { bytes: file.size, readText: () => readText(file) } : null;
};

/** Safari reads the address only once the player has agreed to the download. */
const LINK_LIFE_MS = 60_000;

const download = (file: File): FileOffer => {
    const href = URL.createObjectURL(file);
    Object.assign(document.createElement('a'), { href, download: file.name }).click();
    setTimeout(() => URL.revokeObjectURL(href), LINK_LIFE_MS);
    return 'taken';
};

const share = async (file: File): Promise<FileOffer> => {
    try {
        await navigator.share({ files: [file] });
        return 'taken';
    } catch (error) {
        const { name } = error as DOMException;
        if (name === 'AbortError') return 'cancelled';
        if (name === 'NotAllowedError') return 'needsPress';
        throw error;
    }
};

export const offerJsonFile = async (name: string, text: string): Promise<FileOffer> => {
    const file = new File([text], name, { type: 'application/json' });
    // Only iOS has `standalone`. In an app on its Home Screen, a download leads nowhere.
    const { standalone, canShare } = navigator as Partial<Navigator> & { standalone?: boolean };
    const isForSheet = standalone && canShare?.call(navigator, { files: [file] });
    return isForSheet ? share(file) : download(file);
};
