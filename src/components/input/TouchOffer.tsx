import type { ReactElement } from 'react';

import { useI18n } from '@/hooks/useI18n';
import { usePreference } from '@/hooks/useStores';

import { PillButton } from '../ui/PillButton';
import { INPUT_ICONS } from './inputIcons';

/** The way out where the microphone or MIDI has failed. `onChosen` goes on with Touch. */
export const TouchOffer = ({ onChosen }: { onChosen?: () => void }): ReactElement | null => {
    const { t } = useI18n();
    const [input, choose] = usePreference('input');
    if (input === 'touch') return null;
    return (
        <PillButton
            icon={INPUT_ICONS.touch}
            label={t('input.useTouch')}
            testID="use-touch"
            onPress={() => {
                choose('touch');
                onChosen?.();
            }}
        />
    );
};
