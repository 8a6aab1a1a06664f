import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { useI18n } from '@/hooks/useI18n';

export const Spinner = (): ReactElement => (
    <ActivityIndicator testID="spinner" size={20} aria-label={useI18n().t('common.loading')} />
);
