import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Copy } from '@/components/ui/Copy';
import { Glyph } from '@/components/ui/Glyph';
import { Touch } from '@/components/ui/Touch';
import { useLocks } from '@/hooks/useLocks';
import { useStack } from '@/hooks/useStack';
import { usePreference } from '@/hooks/useTrainer';
import { useWords } from '@/hooks/useWords';

import { useHomeStyles } from '../styles';

export const StartTile = (): ReactElement => {
    const st = useHomeStyles();
    const { t, format } = useWords();
    const stack = useStack();
    const { isLocked, unlessLocked } = useLocks();
    const [patternId] = usePreference('patternId');
    const [bpm] = usePreference('bpm');
    const [bars] = usePreference('runBars');
    const plan = { patternId, bpm, bars };
    return (
        <Touch
            testID="start-run"
            style={st.startTile}
            contentStyle={st.startContent}
            onPress={() => unlessLocked(plan, () => stack.navigate('Play', { plan }))}
        >
            <View style={st.wordmark}>
                <Copy size="title" tone="ink">
                    {t('common.start')}
                </Copy>
                <Copy size="small" tone="ink">
                    {format.length(plan)}
                </Copy>
            </View>
            <Glyph name={isLocked(plan) ? 'lock-closed' : 'play-circle'} tone="ink" size={40} />
        </Touch>
    );
};
