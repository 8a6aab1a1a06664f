import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from './textFiles';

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
    if (!file) return null;
    return {
        bytes: file.size,
        readText: () => readText(file),
        release: () => URL.revokeObjectURL(uri),
    };
};

/** Safari reads the address only once the player has agreed to the download. */
const LINK_LIFE_MS = 60_000;

export const offerJsonFile = (name: string, text: string): Promise<void> => {
    const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), LINK_LIFE_MS);
    return Promise.resolve();
};
