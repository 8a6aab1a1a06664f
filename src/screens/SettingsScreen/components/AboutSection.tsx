import type { ReactElement } from 'react';

import { Card, Column } from '@/components/ui/containers';
import { Hint, Typography } from '@/components/ui/Typography';
import { useI18n } from '@/hooks/useI18n';

import manifest from '../../../../package.json';

const APP_NAME = 'Rhythm Timing Trainer';

export const AboutSection = (): ReactElement => {
    const { t } = useI18n();
    return (
        <Column title={t('settings.about')}>
            <Card>
                <Typography size="strong">{APP_NAME}</Typography>
                <Hint testID="app-version">
                    {t('settings.version', { version: manifest.version })}
                </Hint>
            </Card>
        </Column>
    );
};
