import type { ReactElement } from 'react';

import { RoundButton } from '@/components/ui/RoundButton';
import { useWords } from '@/hooks/useWords';

export const PauseButton = ({ onPress }: { onPress: () => void }): ReactElement => (
    <RoundButton
        icon="pause"
        label={useWords().t('play.pause')}
        testID="pause-run"
        onPress={onPress}
    />
);
