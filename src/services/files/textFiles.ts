import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface PickedFile {
    bytes: number;
    readText: () => Promise<string>;
}

/**
 * `unconfirmed`: a phone's share sheet has closed, and does not tell whether it was cancelled.
 * `needsPress`: the browser opens its sheet only straight after a press.
 */
export type FileOffer = 'taken' | 'unconfirmed' | 'cancelled' | 'needsPress';

/** Null when the player cancels. Any type can be picked, since apps that pass a file on relabel it. */
export const pickFile = async (): Promise<PickedFile | null> => {
    // In Expo Go on Android, the picker's copy lies outside the folders that the app may read.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
    if (!assets) return null;
    const original = new File(assets[0].uri);
    return { bytes: assets[0].size ?? original.size, readText: () => original.text() };
};

/** Opens the share sheet. The file stays in the cache, where the app that takes it may read it later. */
export const offerJsonFile = async (name: string, text: string): Promise<FileOffer> => {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    return 'unconfirmed';
};
