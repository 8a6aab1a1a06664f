import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface PickedFile {
    bytes: number;
    readText: () => Promise<string>;
    release: () => void;
}

/** Null when the player cancels. Any type can be picked, since apps that pass a file on relabel it. */
export const pickFile = async (): Promise<PickedFile | null> => {
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets) return null;
    const copy = new File(assets[0].uri);
    return { bytes: copy.size, readText: () => copy.text(), release: () => copy.delete() };
};

/** Opens the share sheet. The file stays in the cache, where the app that takes it may read it later. */
export const offerJsonFile = async (name: string, text: string): Promise<void> => {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
};
