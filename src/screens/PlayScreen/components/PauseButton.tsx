import type { ReactElement } from 'react';

import { RoundButton } from '@/components/ui/RoundButton';
import { useI18n } from '@/hooks/useI18n';

export const PauseButton = ({ onPress }: { onPress: () => void }): ReactElement => (
    <RoundButton
        icon="pause"
        label={useI18n().t('play.pause')}
        testID="pause-run"
        onPress={onPress}
    />
);
