import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useWords } from '@/hooks/useWords';
import { usePalette } from '@/theme/paletteContext';

export const Spinner = (): ReactElement => (
    <ActivityIndicator
        testID="spinner"
        aria-label={useWords().t('common.loading')}
        color={usePalette().accent}
    />
);
