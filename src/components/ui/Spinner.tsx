import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useI18n } from '@/hooks/useI18n';
import { usePalette } from '@/theme/paletteContext';

export const Spinner = (): ReactElement => (
    <ActivityIndicator
        testID="spinner"
        aria-label={useI18n().t('common.loading')}
        color={usePalette().accent}
    />
);
