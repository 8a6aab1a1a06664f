import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BackupOffer } from '@/components/backup/BackupOffer';
import { InputPicker } from '@/components/input/InputPicker';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { OutputRow } from '@/components/output/OutputRow';
import { ClickOptionsPicker } from '@/components/patterns/ClickOptionsPicker';
import { CrowdedNotes } from '@/components/patterns/CrowdedNotes';
import { PatternPicker } from '@/components/patterns/PatternPicker';
import { PracticeFigures } from '@/components/PracticeFigures';
import { RunLengthChips } from '@/components/tempo/RunLengthChips';
import { Wrap } from '@/components/ui/containers';
import { useIsSideBySide } from '@/hooks/useIsShort';
import { useLocks } from '@/hooks/useLocks';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { usePreferences } from '@/hooks/useStores';
import { useI18n } from '@/hooks/useI18n';

import { AdBanner } from './components/AdBanner';
import { Interstitial } from './components/Interstitial';
import { HomeHeader } from './components/HomeHeader';
import { PracticeTile } from './components/PracticeTile';
import { StartTile } from './components/StartTile';
import { TempoDial } from './components/TempoDial';
import { Tile } from './components/Tile';
import { useHomeStyles } from './styles';

export const Home = ({ navigation }: ScreenProps<'Home'>): ReactElement => {
    const st = useHomeStyles();
    const { t } = useI18n();
    const { hasPro, openPaywall } = useLocks();
    const setup = usePreferences((state) => state.setup);
    const changeSetup = usePreferences((state) => state.changeSetup);
    const isSideBySide = useIsSideBySide();
    return (
        <ScreenLayout
            footer={
                <View style={isSideBySide ? st.sideBySide : st.footer}>
                    <StartTile />
                    {!hasPro && <AdBanner />}
                </View>
            }
        >
            <HomeHeader />
            <View style={isSideBySide ? st.sideBySide : st.choices}>
                <View style={isSideBySide && st.half}>
                    <TempoDial />
                </View>
                <View style={[st.choices, isSideBySide && st.half]}>
                    <PatternPicker
                        chosen={setup.patternId}
                        onChoose={(chosen) => changeSetup({ patternId: chosen })}
                        bpm={setup.bpm}
                        hasEditor
                        testID="pattern-picker"
                    />
                    <CrowdedNotes patternId={setup.patternId} bpm={setup.bpm} />
                    <ClickOptionsPicker
                        setup={setup}
                        onChange={changeSetup}
                        testID="click-options"
                    />
                    <RunLengthChips testID="home-bars" />
                </View>
            </View>
            <InputPicker />
            <OutputRow testID="current-output" />
            <PracticeTile />
            <PracticeFigures />
            <Wrap style={st.tiles}>
                <Tile
                    icon="list"
                    label={t('routines.title')}
                    testID="open-routines"
                    onPress={() => navigation.navigate('Routines')}
                />
                <Tile
                    icon="stats-chart"
                    label={t('stats.title')}
                    testID="open-stats"
                    onPress={() => navigation.navigate('Stats')}
                />
                <Tile
                    icon="people"
                    label={t('challenge.title')}
                    testID="open-challenge"
                    onPress={() => navigation.navigate('Challenge')}
                />
                {!hasPro && (
                    <Tile
                        icon="star"
                        label={t('home.getPro')}
                        testID="open-paywall"
                        onPress={openPaywall}
                    />
                )}
            </Wrap>
            <BackupOffer />
            {!hasPro && <Interstitial />}
        </ScreenLayout>
    );
};
