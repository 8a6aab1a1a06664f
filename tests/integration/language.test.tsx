import { screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';

import { openApp, press } from '../helpers/app';

it('follows the system until Settings overrides it, at once and for good', async () => {
    useLocales.mockReturnValue([{ languageTag: 'sw-KE' }, { languageTag: 'de-AT' }]);
    const app = await openApp();
    await press('open-settings');
    expect(screen.getByText('Einstellungen')).toBeOnTheScreen();
    await press(screen.getByText('Suomi'));
    expect(screen.getByText('Asetukset')).toBeOnTheScreen();
    await app.restart();
    await press('open-settings');
    expect(screen.getByText('Asetukset')).toBeOnTheScreen();
    await press('language-system');
    expect(screen.getByText('Einstellungen')).toBeOnTheScreen();
});
