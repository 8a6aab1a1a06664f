import type { ReactElement } from 'react';
import { View } from 'react-native';

import { barClicks, isSilentBar, PHRASE_BARS } from '@/core/schedule/clickOptions';
import { range } from '@/core/utils/numbers';
import { patternOf } from '@/core/patterns/patterns';
import type { RunSetup } from '@/core/schedule/setup';

import { Wrap } from '../ui/containers';
import { Icon } from '../ui/Icon';
import { BarSketch } from './BarSketch';
import { usePatternStyles } from './styles';

/** What sounds in a run's first four bars. */
export const PhraseSketch = ({ setup }: { setup: RunSetup }): ReactElement => {
    const st = usePatternStyles();
    const pattern = patternOf(setup);
    return (
        <Wrap aria-hidden style={st.phrase}>
            {range(Math.min(setup.bars, PHRASE_BARS)).map((bar) => {
                const isSilent = isSilentBar(setup, bar);
                return (
                    <View
                        key={bar}
                        testID="phrase-bar"
                        style={[st.phraseBar, isSilent && st.silentBar]}
                    >
                        <BarSketch
                            pattern={pattern}
                            bar={bar}
                            width={100}
                            clicks={isSilent ? [] : barClicks(pattern, bar, setup.clickOn)}
                        />
                        <Icon
                            name={isSilent ? 'volume-mute-outline' : 'volume-medium'}
                            tone={isSilent ? 'secondary' : 'accent'}
                            size={16}
                        />
                    </View>
                );
            })}
        </Wrap>
    );
};
