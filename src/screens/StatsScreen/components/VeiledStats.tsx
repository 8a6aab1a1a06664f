import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column, Card, Wrap } from '@/components/ui/containers';
import { PillButton } from '@/components/ui/PillButton';
import { useLocks } from '@/hooks/useLocks';
import { useI18n } from '@/hooks/useI18n';
import { usePalette } from '@/theme/paletteContext';

import { useStatsStyles } from '../styles';

const SECTIONS = ['progress.title', 'stats.minutes', 'stats.trend'] as const;
const SKETCH_HEIGHTS = [12, 20, 16, 28, 22, 32, 26, 40];

/** The shape of the Pro sections. It holds no figures, so nothing can read them through the veil. */
export const VeiledStats = (): ReactElement => {
    const st = useStatsStyles();
    const { ground } = usePalette();
    const { t } = useI18n();
    const { openPaywall } = useLocks();
    return (
        <View testID="stats-locked" style={st.veiled}>
            <Column aria-hidden>
                {SECTIONS.map((section) => (
                    <Card key={section} title={t(section)}>
                        <View style={st.sketch}>
                            {SKETCH_HEIGHTS.map((height) => (
                                <View key={height} style={[st.sketchBar, { height }]} />
                            ))}
                        </View>
                    </Card>
                ))}
            </Column>
            <LinearGradient colors={[`${ground}55`, `${ground}DD`, ground]} style={st.veil}>
                <Wrap>
                    <PillButton
                        look="primary"
                        icon="lock-closed"
                        label={t('stats.unlock')}
                        testID="stats-unlock"
                        onPress={openPaywall}
                    />
                </Wrap>
            </LinearGradient>
        </View>
    );
};
